import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, space } from '@/theme/tokens';
import { Column, Divider } from '@/ui/layout';

/** A long list that fills a sheet, and can start at any row. */
export function PanelList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <Column grow>
      <FlashList
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...props}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingBottom: space.xl } });
