import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useId, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { keepRowOrder } from '@/platform/row-order';
import { styleVariants } from '@/theme/style-variants';
import { GUTTER, space } from '@/theme/tokens';

import { useColumn } from './column';
import { GRID_GAP } from './grid';
import { Divider } from './layout';
import { useRefreshControl } from './use-refresh-control';

export interface ListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  columns?: number;
  /** Lines between the rows. */
  divided?: boolean;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  /** How many screens before the end `onEndReached` is called. */
  screensAhead?: number;
}

/** In points beyond the screen. It is a phone's default; a browser's is twice that, and all of it is repainted. */
const DRAW_DISTANCE = 250;

const margins = styleVariants((paddingHorizontal: number) => ({ paddingHorizontal }));

// Keeping the first visible row in place would scroll a new first row, or a new order, out of sight.
const FREE_POSITION = { disabled: true };

/** A long list, for a screen with `scroll={false}`. Rows are recycled, so state in one must follow its item. */
export function List<Item>({
  items,
  renderItem,
  keyOf,
  header,
  footer,
  empty,
  columns = 1,
  divided = columns === 1,
  onRefresh,
  onEndReached,
  screensAhead = 2,
}: ListProps<Item>): ReactNode {
  const id = useId();
  const list = useRef<FlashListRef<Item>>(null);
  // The list spans the window, so that it also scrolls from beside its column.
  const { side } = useColumn();
  useScrollToTop(list);
  // Each cell of a grid brings half of the gap, and the list's margins give that much back.
  const halfGap = columns > 1 ? GRID_GAP / 2 : 0;
  const cell = (content: ReactNode, testID?: string): ReactElement => (
    <View testID={testID} style={margins(halfGap)}>
      {content}
    </View>
  );

  return (
    <View id={id} style={{ flex: 1, marginHorizontal: -side }}>
      <FlashList
        ref={list}
        data={items}
        renderItem={({ item, index }) => cell(renderItem(item, index), 'list-row')}
        keyExtractor={keyOf}
        numColumns={columns}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={cell(header)}
        ListFooterComponent={cell(footer)}
        ListEmptyComponent={cell(empty)}
        ItemSeparatorComponent={divided ? Divider : undefined}
        contentContainerStyle={{ paddingHorizontal: side + GUTTER - halfGap, paddingBottom: space.xxl }}
        maintainVisibleContentPosition={FREE_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        refreshControl={useRefreshControl(onRefresh)}
        onCommitLayoutEffect={() => keepRowOrder(id)}
        onEndReached={onEndReached}
        onEndReachedThreshold={screensAhead}
      />
    </View>
  );
}
