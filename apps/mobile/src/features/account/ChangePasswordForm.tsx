import { newPassword } from '@bookstore/domain/api/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useI18n } from '@/i18n/use-i18n';
import { currentAccount } from '@/session/account';
import { Button } from '@/ui/Button';
import { useZodForm } from '@/ui/form';
import { toast } from '@/ui/toast';

import { faultOf, setPassword, signIn } from './sign-in/auth-calls';
import { PasswordField } from './sign-in/fields';

const schema = z.object({ current: z.string().min(1), next: newPassword });

export function ChangePasswordForm({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useI18n();
  const { control, submitTo, setError, setFocus } = useZodForm(schema, { current: '', next: '' });
  const { mutate, isPending } = useMutation({
    async mutationFn({ current, next }: z.infer<typeof schema>) {
      // This checks the old password, and gives the fresh sign-in that Auth may want before a change.
      await signIn({ email: currentAccount()?.email ?? '', password: current });
      await setPassword(next);
    },
    onSuccess() {
      onDone();
      toast(t('account.password.changed'));
    },
    onError(error) {
      const fault = faultOf(error);
      if (fault === 'wrongCredentials')
        setError('current', { type: 'server', message: t('errors.wrong_password') });
      else setError('next', { type: 'server', message: t(`account.faults.${fault}`) });
    },
  });
  const submit = submitTo({ mutate, isPending });

  return (
    <>
      <PasswordField
        control={control}
        name="current"
        label={t('account.password.current')}
        onSubmitEditing={() => setFocus('next')}
      />
      <PasswordField
        control={control}
        name="next"
        label={t('account.password.new')}
        isNew
        onSubmitEditing={submit}
      />
      <Button label={t('account.password.save')} loading={isPending} onPress={submit} />
    </>
  );
}
