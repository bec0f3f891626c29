import { deleteAccount } from '@bookstore/domain/api/account';
import { getLibrary } from '@bookstore/domain/api/library';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { api } from '@/api/client';
import { useApiQuery } from '@/api/queries';
import { useI18n } from '@/i18n/use-i18n';
import { confirm } from '@/platform/confirm';
import { currentAccount } from '@/session/account';
import { signOut } from '@/session/sign-out';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useZodForm } from '@/ui/form';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';

import { PasswordField } from './sign-in/fields';

export function DeleteAccountScreen(): ReactNode {
  const { t, errorText } = useI18n();
  const library = useApiQuery(getLibrary, {}, { staleTime: 0 });
  const { control, submitTo, setError } = useZodForm(deleteAccount.body, { password: '' });
  const { mutate, isPending } = useMutation({
    async mutationFn(body: { password: string }) {
      const accountId = currentAccount()?.id;
      await api(deleteAccount, { body });
      await signOut(accountId);
    },
    onSuccess: () => toast(t('account.delete.done')),
    onError: (error) => setError('password', { type: 'server', message: errorText(error) }),
  });

  async function askFirst(form: { password: string }): Promise<void> {
    const isSure = await confirm({
      title: t('account.delete.question'),
      message: t('account.delete.final'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) mutate(form);
  }
  const submit = submitTo({ mutate: askFirst, isPending });

  // Not offered until the e-books that would be lost have been named.
  const button = library.data && (
    <Button variant="danger" label={t('account.delete.submit')} loading={isPending} onPress={submit} />
  );

  return (
    <Screen title={t('account.delete.title')} footer={button}>
      <Text>{t('account.delete.removed')}</Text>
      <Text color="muted">{t('account.delete.kept')}</Text>
      <QueryView query={library}>
        {({ items }) => (
          <>
            {items.length > 0 && (
              <Banner
                tone="warning"
                title={t('account.delete.ebooks', { count: items.length })}
                text={items.map((book) => book.title).join('\n')}
              />
            )}
            <PasswordField control={control} name="password" onSubmitEditing={submit} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
