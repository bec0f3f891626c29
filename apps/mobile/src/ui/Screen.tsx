import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native';
import { use, useLayoutEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsOverTabBar } from '@/navigation/tabs';
import { makeStyles } from '@/theme/theme';
import { GUTTER, maxWidth, space } from '@/theme/tokens';

import { ColumnLimit } from './column';
import { Column, Inset } from './layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { TextSkeleton } from './Skeleton';
import { ToastHost } from './ToastHost';
import { useIsDrawn } from './use-is-drawn';
import { useRefreshControl } from './use-refresh-control';

interface Props {
  title?: string;
  /** Names the browser tab for a screen that draws its own title. */
  pageTitle?: string;
  actions?: ReactNode;
  /** The main action. It stays within reach, and above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for a screen that holds a list. */
  scroll?: boolean;
  /** Side margins, and space between the children. */
  padded?: boolean;
  /** For grids and shelves, which use more of a large screen than prose does. */
  wide?: boolean;
  /** Puts the children in the first frame, in place of a skeleton. They must keep that frame light. */
  instant?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

function ScrollingBody({ onRefresh, children }: Pick<Props, 'onRefresh' | 'children'>): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={styles.scrolled}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </ScrollView>
  );
}

function FocusedToasts(): ReactNode {
  return useIsFocused() && <ToastHost />;
}

/** The frame of a screen: header, safe areas, keyboard, a readable width, and the Offline banner. */
export function Screen({
  title,
  pageTitle = title,
  actions,
  footer,
  scroll = true,
  padded = scroll,
  wide,
  instant,
  onRefresh,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isOverTabBar = use(IsOverTabBar);
  const limit = wide ? maxWidth.wide : maxWidth.readable;
  const column = [styles.column, { maxWidth: limit }];

  useLayoutEffect(() => navigation.setOptions({ title: pageTitle }), [navigation, pageTitle]);

  // A tap is answered with the title, however much the screen holds.
  const isDrawn = useIsDrawn();
  const isReady = isDrawn || instant;
  const body = (
    <View style={[column, scroll ? styles.grow : styles.fill, (padded || !isReady) && styles.padded]}>
      {isReady ? children : <TextSkeleton />}
    </View>
  );
  const safeArea = {
    paddingTop: top,
    paddingBottom: isOverTabBar ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View role="main" style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={column}>
          <ScreenHeader title={title} actions={isDrawn && actions} />
        </View>
        <OfflineBanner />
        <Column grow>
          <ColumnLimit value={limit}>
            {scroll ? <ScrollingBody onRefresh={onRefresh}>{body}</ScrollingBody> : body}
          </ColumnLimit>
          <FocusedToasts />
        </Column>
        {isDrawn && !!footer && (
          <View style={styles.footer}>
            <Inset gap="sm" style={column}>
              {footer}
            </Inset>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrolled: { flexGrow: 1, paddingBottom: space.xxl },
  padded: { paddingHorizontal: GUTTER, paddingTop: space.sm, gap: space.xl },
  footer: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.line },
}));
