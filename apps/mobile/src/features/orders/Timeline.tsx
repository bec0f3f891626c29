import type { Order } from '@bookstore/domain/api/orders';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { makeStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

export function Timeline({ order: { timeline, refunds } }: { order: Order }): ReactNode {
  const { t, money, dateTime } = useI18n();
  const styles = useStyles();
  return (
    <Column role="list" aria-label={t('orders.timeline')}>
      {timeline.map(({ kind, at, refundId }, index) => {
        const isLatest = index === timeline.length - 1;
        const amount = money(refunds.find(({ id }) => id === refundId)?.amountCents ?? 0);
        return (
          <Row key={index} role="listitem" accessible gap="lg" align="stretch">
            <Column align="center">
              <View style={[styles.dot, isLatest && styles.latest]} />
              {!isLatest && <View style={styles.thread} />}
            </Column>
            <Column grow style={!isLatest && styles.step}>
              <Text preset={isLatest ? 'label' : 'body'}>{t(`orders.events.${kind}`, { amount })}</Text>
              <Text preset="caption" color="muted">
                {dateTime(at)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dot: {
    width: 12,
    height: 12,
    marginVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  latest: { backgroundColor: colors.accent },
  thread: { flex: 1, width: 2, backgroundColor: colors.line },
  step: { paddingBottom: space.md },
}));
