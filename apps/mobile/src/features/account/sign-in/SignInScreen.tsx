import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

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

  // Android's Back undoes one step, as the link under the form does.
  const hasStepBack = step.name !== 'signIn' && step.name !== 'newPassword';
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !hasStepBack) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        goTo({ name: 'signIn', email });
        return true;
      });
      return () => listener.remove();
    }, [hasStepBack, email]),
  );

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
