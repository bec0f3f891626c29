import type { Store } from '@bookstore/domain/api/stores';
import { openingAt } from '@bookstore/domain/opening-hours';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { space } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { openingText } from './opening-text';
import type { Nearby } from './queries';

interface Props {
  store: Nearby<Store>;
  now: Date;
  onPress: () => void;
}

export function StoreRow({ store, now, onPress }: Props): ReactNode {
  const i18n = useI18n();
  const opening = openingAt(store, now);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column gap="xxs" grow>
        <Text preset="bookTitle" heading={2}>
          {store.name}
        </Text>
        <Text preset="caption" color="muted">
          {store.addressLine}
        </Text>
        <Text preset="caption" color={opening.state === 'open' ? 'success' : 'muted'}>
          {openingText(opening, i18n)}
        </Text>
      </Column>
      {store.km !== null && <Text preset="captionStrong">{i18n.distance(store.km)}</Text>}
      <Icon icon={ChevronRight} color="muted" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.lg },
});
