import { emailAddress, newPassword } from '@bookstore/domain/api/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useI18n } from '@/i18n/use-i18n';
import { finishSignIn } from '@/navigation/navigate';
import { FormField, useZodForm } from '@/ui/form';
import { toast } from '@/ui/toast';

import { type CodePurpose, faultOf, sendCode, setPassword, signInWithCode } from './auth-calls';
import { AuthStep } from './AuthStep';
import { EmailField, PasswordField } from './fields';
import type { StepProps } from './steps';

const emailSchema = z.object({ email: emailAddress });
const passwordSchema = z.object({ password: newPassword });
// A project chooses its code's length.
const codeSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{6,10}$/),
});

export function ForgotStep({ email, goTo }: StepProps): ReactNode {
  const { t } = useI18n();
  const { control, submitTo, getValues } = useZodForm(emailSchema, { email });
  const attempt = useMutation({
    mutationFn: (typed: { email: string }) => sendCode('recovery', typed.email),
    onSuccess: (_, typed) => goTo({ name: 'code', purpose: 'recovery', email: typed.email }),
  });
  const submit = submitTo(attempt);

  return (
    <AuthStep
      title={t('account.forgot.title')}
      message={t('account.forgot.message')}
      attempt={attempt}
      submit={{ label: t('account.forgot.submit'), onPress: submit }}
      links={[
        { label: t('account.code.back'), onPress: () => goTo({ name: 'signIn', email: getValues('email') }) },
      ]}
    >
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submit} />
    </AuthStep>
  );
}

export function CodeStep({ email, purpose, goTo }: StepProps & { purpose: CodePurpose }): ReactNode {
  const { t } = useI18n();
  const { control, submitTo } = useZodForm(codeSchema, { code: '' });
  const attempt = useMutation({
    mutationFn: ({ code }: { code: string }) => signInWithCode(purpose, email, code),
    onSuccess: () => (purpose === 'recovery' ? goTo({ name: 'newPassword', email }) : finishSignIn()),
  });
  const resend = useMutation({
    mutationFn: () => sendCode(purpose, email),
    onSuccess: () => toast(t('account.code.resent')),
    onError: (error) => toast(t(`account.faults.${faultOf(error)}`)),
  });
  const submit = submitTo(attempt);

  return (
    <AuthStep
      title={t('account.code.title')}
      message={t(`account.code.${purpose}`, { email })}
      attempt={attempt}
      submit={{ label: t('account.code.submit'), onPress: submit }}
      links={[
        { label: t('account.code.resend'), onPress: () => resend.mutate() },
        { label: t('account.code.back'), onPress: () => goTo({ name: 'signIn', email }) },
      ]}
    >
      <FormField
        control={control}
        name="code"
        label={t('account.code.label')}
        invalid={t('account.code.invalid')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
    </AuthStep>
  );
}

/** Follows a recovery code or link, which has signed the customer in already. */
export function NewPasswordStep(): ReactNode {
  const { t } = useI18n();
  const { control, submitTo } = useZodForm(passwordSchema, { password: '' });
  const attempt = useMutation({
    mutationFn: ({ password }: { password: string }) => setPassword(password),
    onSuccess() {
      finishSignIn();
      toast(t('account.password.changed'));
    },
  });
  const submit = submitTo(attempt);

  return (
    <AuthStep
      title={t('account.password.choose')}
      message={t('account.password.chooseMessage')}
      attempt={attempt}
      submit={{ label: t('common.save'), onPress: submit }}
    >
      <PasswordField
        control={control}
        name="password"
        label={t('account.password.new')}
        isNew
        onSubmitEditing={submit}
      />
    </AuthStep>
  );
}
