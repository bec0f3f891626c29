import { displayName } from '@bookstore/domain/api/account';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { BlockedAuthors } from '@/features/reviews/BlockedAuthors';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { useZodForm } from '@/ui/form';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { QueryView } from '@/ui/QueryView';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { toast, toastError } from '@/ui/toast';

import { ChangePasswordForm } from './ChangePasswordForm';
import { downloadMyData } from './my-data';
import { useProfile, useProfileChange } from './profile';
import { NameField } from './sign-in/fields';

const nameSchema = z.object({ displayName });

function NameForm({ name }: { name: string }): ReactNode {
  const { t } = useI18n();
  const { control, submitTo } = useZodForm(nameSchema, { displayName: name });
  const { mutate, isPending } = useProfileChange();
  const submit = submitTo({
    mutate: (form) => mutate(form, { onSuccess: () => toast(t('account.profile.nameSaved')) }),
    isPending,
  });

  return (
    <Column gap="md">
      <NameField
        control={control}
        name="displayName"
        hint={t('account.profile.nameHint')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label={t('common.save')} loading={isPending} onPress={submit} />
    </Column>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useI18n();
  const [isChangingPassword, setChangingPassword] = useState(false);
  const closeSheet = (): void => setChangingPassword(false);
  const download = useMutation({
    mutationFn: downloadMyData,
    onError: toastError,
  });

  return (
    <Screen title={t('account.profile.title')}>
      <QueryView query={useProfile()}>{(profile) => <NameForm name={profile.displayName} />}</QueryView>
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={t('account.password.change')}
          onPress={() => setChangingPassword(true)}
        />
        <ListRow
          icon={Download}
          title={t('account.profile.download')}
          detail={t(download.isPending ? 'common.loading' : 'account.profile.downloadDetail')}
          onPress={() => download.mutate()}
        />
        <ListRow icon={Trash} destructive title={t('account.delete.title')} to={['DeleteAccount']} />
      </RowGroup>
      <BlockedAuthors />
      <Sheet open={isChangingPassword} onClose={closeSheet} title={t('account.password.change')}>
        <ChangePasswordForm onDone={closeSheet} />
      </Sheet>
    </Screen>
  );
}
