import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/i18n/use-i18n';
import { makeStyles } from '@/theme/theme';
import { maxWidth, space } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { navigationRef } from './navigate';
import { tabs, type Tab } from './tabs';

const icons: Record<Tab, LucideIcon> = {
  Home: House,
  Discover: Compass,
  Search,
  Wishlist: Heart,
  Account: User,
};

/** The bar is rendered at every move between screens, but a tab's face changes only with the open tab. */
const TabFace = memo(function TabFace({ tab, isOpen }: { tab: Tab; isOpen: boolean }): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const color = isOpen ? 'accent' : 'muted';
  return (
    <>
      <Icon icon={icons[tab]} color={color} />
      <Text
        preset={isOpen ? 'captionStrong' : 'caption'}
        color={color}
        style={styles.label}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {t(`tabs.${tab}`)}
      </Text>
    </>
  );
});

export interface TabBarProps {
  state: BottomTabBarProps['state'];
  navigation: Pick<BottomTabBarProps['navigation'], 'emit' | 'navigate'>;
}

export function TabBar({ state, navigation }: TabBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  function press(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    if (index !== state.index) navigation.navigate(route.name);
    else if (route.state?.index) navigationRef.dispatch(StackActions.popToTop());
    // The tab's first screen scrolls to its top on this event.
    else navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab, index) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={index === state.index}
            style={styles.tab}
            onPress={() => press(index)}
          >
            <TabFace tab={tab} isOpen={index === state.index} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { zIndex: 1, backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: maxWidth.readable, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingTop: space.sm, paddingBottom: space.sm },
  label: { fontSize: 11, lineHeight: 14 },
}));
