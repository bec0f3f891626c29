import { useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { goBack, routeOptions } from '@/navigation/navigate';
import { isTab } from '@/navigation/tabs';
import { GUTTER, space } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

/** A large title on a tab's first screen; elsewhere a way back, then the title. */
export function ScreenHeader({ title, actions }: { title?: string; actions?: ReactNode }): ReactNode {
  const { t } = useI18n();
  const { name } = useRoute();
  const isRoot = isTab(name);
  const closes = routeOptions.get(name)?.modal;
  if (isRoot && !title && !actions) return null;

  return (
    <Row gap="xs" style={[styles.header, isRoot && styles.root]}>
      {!isRoot && (
        <IconButton
          icon={closes ? X : ChevronLeft}
          label={t(closes ? 'common.close' : 'common.back')}
          onPress={goBack}
        />
      )}
      <Column grow>
        {!!title && (
          <Text
            preset={isRoot ? 'display' : 'heading'}
            heading={1}
            numberOfLines={2}
            // A tab's title is large already, and shares its line with three buttons.
            maxFontSizeMultiplier={isRoot ? 1 : 1.3}
          >
            {title}
          </Text>
        )}
      </Column>
      <Row>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: space.xs, paddingRight: space.sm + space.xxs },
  root: { minHeight: 64, paddingLeft: GUTTER, paddingTop: space.sm },
});
