import { brand } from '@bookstore/domain/brand';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { memo, useMemo, type ReactNode } from 'react';

import { useTheme } from '@/theme/theme';
import { stopToastWaiting } from '@/ui/toast';
import { useReducedMotion } from '@/ui/use-reduced-motion';

import { linking } from './linking';
import { navigationRef, onNavigated, onNavigatorReady, routeOptions } from './navigate';
import { BottomTabs, Stack } from './navigators';
import type { Route } from './route';
import { routes } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';
import { IsOverTabBar, isTab, stackOf, tabs, TABS_ROUTE, type Tab } from './tabs';

const all: [string, Route][] = Object.entries(routes);
for (const [name, route] of all) routeOptions.set(name, route);

function screensWhere(belongs: (name: string, route: Route) => boolean): ReactNode {
  return all
    .filter(([name, route]) => belongs(name, route))
    .map(([name, route]) => (
      <Stack.Screen
        key={name}
        name={name}
        options={{
          gestureEnabled: !route.noSwipeBack,
          ...(route.modal && { animation: 'slide_from_bottom' }),
        }}
      >
        {({ route: { params } }) => <ScreenFrame route={route} params={params} />}
      </Stack.Screen>
    ));
}

function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : 'default' };
}

const TabStack = memo(function TabStack({ tab }: { tab: Tab }): ReactNode {
  return (
    <Stack.Navigator initialRouteName={tab} screenOptions={useStackOptions()}>
      {screensWhere((name, route) => (isTab(name) ? name === tab : !route.fullScreen && !route.modal))}
    </Stack.Navigator>
  );
});

function Tabs(): ReactNode {
  return (
    <IsOverTabBar value>
      <BottomTabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {tabs.map((tab) => (
          <BottomTabs.Screen key={tab} name={stackOf(tab)}>
            {() => <TabStack tab={tab} />}
          </BottomTabs.Screen>
        ))}
      </BottomTabs.Navigator>
    </IsOverTabBar>
  );
}

const documentTitle = {
  formatter: (options?: { title?: string }): string =>
    options?.title && options.title !== brand.name ? `${options.title} · ${brand.name}` : brand.name,
};

function onStateChange(): void {
  onNavigated();
  stopToastWaiting();
}

/** Every screen is also in the root stack, so that one above the tabs, such as the scanner, can open a book. */
export function Navigation(): ReactNode {
  const { isDark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={onNavigatorReady}
      onStateChange={onStateChange}
    >
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name={TABS_ROUTE} component={Tabs} />
        {screensWhere((name) => !isTab(name))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
