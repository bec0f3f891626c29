import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import type { Preset } from '@/theme/typography';
import { Column, Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { describeFee } from './delivery-words';

interface Props {
  booksCents: number;
  deliveryCents: number | null;
  totalCents: number;
  vatCents: number;
}

function Sum({ label, value, preset }: { label: string; value: string; preset?: Preset }): ReactNode {
  const color = preset === 'caption' ? 'muted' : 'text';
  return (
    <Row accessible gap="md" justify="space-between">
      <Text preset={preset} color={color}>
        {label}
      </Text>
      <Text preset={preset} color={color}>
        {value}
      </Text>
    </Row>
  );
}

export function Totals({ booksCents, deliveryCents, totalCents, vatCents }: Props): ReactNode {
  const i18n = useI18n();
  const { t, money } = i18n;
  return (
    <Column gap="sm">
      <Sum label={t('orders.books')} value={money(booksCents)} />
      {deliveryCents !== null && (
        <Sum label={t('orders.delivery')} value={describeFee(i18n, deliveryCents)} />
      )}
      <Divider />
      <Column>
        <Sum label={t('orders.total')} value={money(totalCents)} preset="heading" />
        <Sum label={t('orders.vat')} value={money(vatCents)} preset="caption" />
      </Column>
    </Column>
  );
}
