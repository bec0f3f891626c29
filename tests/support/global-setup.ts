import { templateFolder } from './template';

/** Makes the template once, before the test files start and would each make it. */
export default async function setup(): Promise<void> {
  await templateFolder('empty');
}
