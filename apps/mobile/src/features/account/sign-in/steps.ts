import type { CodePurpose } from './auth-calls';

/** Where a guest is in signing in. The address they typed goes along from step to step. */
export type Step = { email: string } & (
  { name: 'signIn' | 'signUp' | 'forgot' | 'newPassword' } | { name: 'code'; purpose: CodePurpose }
);

export interface StepProps {
  email: string;
  goTo: (step: Step) => void;
}
