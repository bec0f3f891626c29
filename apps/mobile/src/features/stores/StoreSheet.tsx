import type { Store } from '@bookstore/domain/api/stores';
import { openingAt, weekAhead } from '@bookstore/domain/opening-hours';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { spacedPhone } from '@/i18n/spaced-phone';
import { useI18n } from '@/i18n/use-i18n';
import { openExternally, phoneLink, showRoute } from '@/platform/external-link';
import { space } from '@/theme/tokens';
import { anchorProps } from '@/ui/anchor';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Span, Text } from '@/ui/Text';

import { openingText } from './opening-text';

export function StoreSheet({
  store,
  now,
  onClose,
}: {
  store: Store;
  now: Date;
  onClose: () => void;
}): ReactNode {
  const i18n = useI18n();
  const { t, date } = i18n;
  const { phone } = store;
  const opening = openingAt(store, now);

  const actions = (
    <Row gap="sm" wrap>
      {!!phone && (
        <Button
          label={t('stores.call')}
          icon={Phone}
          variant="secondary"
          grow
          onPress={() => openExternally(phoneLink(phone))}
        />
      )}
      <Button label={t('stores.route')} icon={Navigation} grow onPress={() => showRoute(store)} />
    </Row>
  );

  return (
    <Sheet open title={store.name} onClose={onClose} footer={actions}>
      <Column gap="xs">
        <Text selectable>{store.addressLine}</Text>
        {!!phone && (
          <Text selectable>
            <Span {...anchorProps(phoneLink(phone))} color="accent">
              {spacedPhone(phone)}
            </Span>
          </Text>
        )}
        <Text preset="label" color={opening.state === 'open' ? 'success' : 'muted'}>
          {openingText(opening, i18n)}
        </Text>
      </Column>
      <Card gap="sm">
        {weekAhead(store, now).map((day, daysAhead) => {
          const preset = daysAhead === 0 ? 'captionStrong' : 'caption';
          const color = day.isHoliday ? 'accent' : 'text';
          const name = daysAhead === 0 ? t('stores.today') : date(day.date, { weekday: 'long' });
          return (
            <Row key={day.date} accessible wrap justify="space-between" style={{ columnGap: space.md }}>
              <Text preset={preset} color={color}>
                {name.charAt(0).toUpperCase() + name.slice(1)}
                {day.isHoliday && ` · ${t('stores.specialHours')}`}
              </Text>
              <Text preset={preset} color={color} align="right">
                {day.spans.map(({ open, close }) => `${open}–${close}`).join(', ') || t('stores.closed')}
              </Text>
            </Row>
          );
        })}
      </Card>
    </Sheet>
  );
}
