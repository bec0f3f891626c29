import { type ReactNode, useEffect, useState } from 'react';

import { finishSignIn } from '@/navigation/navigate';
import { currentAccount } from '@/session/account';

import { SignInStep, SignUpStep } from './CredentialSteps';
import { CodeStep, ForgotStep, NewPasswordStep } from './RecoverySteps';
import type { Step } from './steps';

export function SignInScreen(): ReactNode {
  const [step, goTo] = useState<Step>({ name: 'signIn', email: '' });
  const { email } = step;

  // Signing in over another account would leave that one's data on the phone.
  useEffect(() => {
    if (currentAccount()) queueMicrotask(finishSignIn);
  }, []);

  switch (step.name) {
    case 'signIn':
      return <SignInStep email={email} goTo={goTo} />;
    case 'signUp':
      return <SignUpStep email={email} goTo={goTo} />;
    case 'forgot':
      return <ForgotStep email={email} goTo={goTo} />;
    case 'code':
      return <CodeStep email={email} goTo={goTo} purpose={step.purpose} />;
    case 'newPassword':
      return <NewPasswordStep />;
  }
}
