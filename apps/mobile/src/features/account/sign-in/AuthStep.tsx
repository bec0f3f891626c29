import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/Banner';
import { type Action, Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { faultOf } from './auth-calls';

interface Props {
  title: string;
  message: string;
  submit: Action;
  attempt: { isPending: boolean; error: Error | null };
  /** Ways to the other steps. */
  links?: Action[];
  /** The way for someone who has come to the wrong step altogether. */
  otherWay?: Action;
  children: ReactNode;
}

/** The frame that every step of signing in shares. */
export function AuthStep({
  title,
  message,
  submit,
  attempt,
  links = [],
  otherWay,
  children,
}: Props): ReactNode {
  const { t } = useI18n();
  const fault = attempt.error && faultOf(attempt.error);
  const label = fault === 'unreachable' || fault === 'offline' ? t('common.retry') : submit.label;

  return (
    <Screen
      pageTitle={title}
      footer={<Button label={label} loading={attempt.isPending} onPress={submit.onPress} />}
    >
      <Column gap="sm">
        <Text preset="display" heading={1}>
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Column>
      {fault && <Banner tone="error" text={t(`account.faults.${fault}`)} />}
      <Column gap="lg">{children}</Column>
      <Column align="center">
        {links.map((link) => (
          <Button key={link.label} {...link} variant="quiet" compact />
        ))}
      </Column>
      {otherWay && <Button {...otherWay} variant="secondary" />}
    </Screen>
  );
}
