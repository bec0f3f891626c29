import type { Feature } from '../../feature';

export const reading: Feature = { routes: [] };
