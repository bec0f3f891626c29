import { displayName, emailAddress, newPassword } from '@bookstore/domain/api/account';
import { brand } from '@bookstore/domain/brand';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useI18n } from '@/i18n/use-i18n';
import { finishSignIn } from '@/navigation/navigate';
import { openExternally } from '@/platform/external-link';
import { useZodForm } from '@/ui/form';

import { faultOf, signIn, signUp } from './auth-calls';
import { AuthStep } from './AuthStep';
import { EmailField, NameField, PasswordField } from './fields';
import type { StepProps } from './steps';

const signInSchema = z.object({ email: emailAddress, password: z.string().min(1) });
const signUpSchema = z.object({ displayName, email: emailAddress, password: newPassword });

export function SignInStep({ email, goTo }: StepProps): ReactNode {
  const { t } = useI18n();
  const { control, submitTo, getValues, setFocus } = useZodForm(signInSchema, { email, password: '' });
  const attempt = useMutation({
    mutationFn: signIn,
    onSuccess: finishSignIn,
    onError(error, typed) {
      if (faultOf(error) === 'unconfirmed') goTo({ name: 'code', purpose: 'signup', email: typed.email });
    },
  });
  const submit = submitTo(attempt);

  return (
    <AuthStep
      title={t('account.signIn.title')}
      message={t('account.signIn.message')}
      attempt={attempt}
      submit={{ label: t('common.signIn'), onPress: submit }}
      otherWay={{
        label: t('account.signUp.link'),
        onPress: () => goTo({ name: 'signUp', email: getValues('email') }),
      }}
      links={[
        {
          label: t('account.forgot.link'),
          onPress: () => goTo({ name: 'forgot', email: getValues('email') }),
        },
      ]}
    >
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" enterKeyHint="done" onSubmitEditing={submit} />
    </AuthStep>
  );
}

export function SignUpStep({ email, goTo }: StepProps): ReactNode {
  const { t } = useI18n();
  const { control, submitTo, getValues, setFocus } = useZodForm(signUpSchema, {
    displayName: '',
    email,
    password: '',
  });
  const attempt = useMutation({
    mutationFn: signUp,
    onSuccess: ({ isSignedIn }, typed) =>
      isSignedIn ? finishSignIn() : goTo({ name: 'code', purpose: 'signup', email: typed.email }),
  });
  const submit = submitTo(attempt);

  return (
    <AuthStep
      title={t('account.signUp.title')}
      message={t('account.signUp.message')}
      attempt={attempt}
      submit={{ label: t('account.signUp.submit'), onPress: submit }}
      otherWay={{
        label: t('account.signIn.link'),
        onPress: () => goTo({ name: 'signIn', email: getValues('email') }),
      }}
      links={[{ label: t('account.home.privacy'), onPress: () => openExternally(brand.contact.privacyUrl) }]}
    >
      <NameField
        control={control}
        name="displayName"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" isNew enterKeyHint="done" onSubmitEditing={submit} />
    </AuthStep>
  );
}
