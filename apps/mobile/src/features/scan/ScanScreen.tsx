import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { hasCode } from '@/api/error';
import { useI18n } from '@/i18n/use-i18n';
import { useCameraAccess } from '@/platform/camera';
import { openSettings } from '@/platform/settings';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { toast } from '@/ui/toast';

import { useLookup, type Lookup } from './use-lookup';
import { Viewfinder } from './Viewfinder';

const FAILURES = ['not_a_book_barcode', 'book_not_found', 'offline'] as const;

function Failure({ lookup: { error, code = '', lookUp } }: { lookup: Lookup }): ReactNode {
  const { t } = useI18n();
  if (!error) return null;
  const failure = FAILURES.find((known) => hasCode(error, known)) ?? 'try_later';
  const mayPass = failure === 'offline' || failure === 'try_later';
  return (
    <Banner
      tone="error"
      title={failure === 'try_later' ? t('scan.tryLater') : t(`errors.${failure}`)}
      text={t(`scan.advice.${failure}`, { code })}
      action={mayPass ? { label: t('common.retry'), onPress: () => lookUp(code) } : undefined}
    />
  );
}

function NoCamera({ isDenied }: { isDenied: boolean }): ReactNode {
  const { t } = useI18n();
  const onPress = openSettings ?? (() => toast(t('scan.browserSettings')));
  return (
    <EmptyState
      icon={CameraOff}
      title={t(isDenied ? 'scan.deniedTitle' : 'scan.absentTitle')}
      message={t(isDenied ? 'scan.deniedMessage' : 'scan.absentMessage')}
    >
      <Button variant="secondary" label={t('common.openSettings')} onPress={onPress} />
    </EmptyState>
  );
}

function ManualEntry({ lookup }: { lookup: Lookup }): ReactNode {
  const { t } = useI18n();
  const [code, setCode] = useState('');
  const submit = (): void => {
    if (code.trim() !== '') lookup.lookUp(code.trim());
  };
  return (
    <TextField
      label={t('scan.isbn')}
      placeholder={t('scan.isbnExample')}
      value={code}
      onChangeText={setCode}
      onSubmitEditing={submit}
      // An old ISBN may end in X, which a number pad lacks. Android's password layout has both.
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' } as const)}
      returnKeyType="search"
      autoCorrect={false}
      autoComplete="off"
      maxLength={40}
      trailing={
        <Button label={t('scan.find')} variant="quiet" compact loading={lookup.isBusy} onPress={submit} />
      }
    />
  );
}

export function ScanScreen(): ReactNode {
  const { t } = useI18n();
  const access = useCameraAccess();
  const lookup = useLookup();
  const [hasFailed, setFailed] = useState(false);

  return (
    <Screen
      title={t('scan.title')}
      footer={
        <>
          <Failure lookup={lookup} />
          <ManualEntry lookup={lookup} />
        </>
      }
    >
      {access === 'denied' || access === 'failed' || hasFailed ? (
        <NoCamera isDenied={access === 'denied'} />
      ) : (
        <Viewfinder isAllowed={access === 'granted'} lookup={lookup} onFail={() => setFailed(true)} />
      )}
    </Screen>
  );
}
