import type { ReactNode } from 'react';
import { create } from 'zustand';

import { useI18n } from '@/i18n/use-i18n';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useAsked = create<{ asked: (Question & { resolve: (yes: boolean) => void }) | null }>(() => ({
  asked: null,
}));

function answer(yes: boolean): void {
  useAsked.getState().asked?.resolve(yes);
  useAsked.setState({ asked: null });
}

export function askInDialog(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ asked: { ...question, resolve } }));
}

export function ConfirmDialog(): ReactNode {
  const { t } = useI18n();
  const { asked } = useAsked();
  if (!asked) return null;

  return (
    <Sheet open title={asked.title} onClose={() => answer(false)}>
      {!!asked.message && <Text color="muted">{asked.message}</Text>}
      <Button
        label={asked.confirmLabel}
        variant={asked.destructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button
        label={asked.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => answer(false)}
      />
    </Sheet>
  );
}
