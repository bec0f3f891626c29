// The library's web navigators bring headers and animations that the app never shows, and collapse a covered
// screen, which makes its lists lose their place.
import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type EventMapBase,
  type ParamListBase,
  type StackNavigationState,
  type StackRouterOptions,
  type TabRouterOptions,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabBarProps } from './TabBar';
import { WebScene } from './WebScene';

function StackNavigator(props: StackRouterOptions & { children: ReactNode }): ReactNode {
  const { state, descriptors, describe, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    Record<string, () => void>,
    object,
    EventMapBase
  >(StackRouter, props);
  return render(
    <View style={styles.fill}>
      {[...state.routes, ...state.preloadedRoutes].map((route, index) => (
        <WebScene key={route.key} isShown={index === state.index}>
          {(descriptors[route.key] ?? describe(route, true)).render()}
        </WebScene>
      ))}
    </View>,
  );
}

interface TabsProps extends TabRouterOptions {
  tabBar: (props: TabBarProps) => ReactNode;
  children: ReactNode;
}

function TabNavigator({ tabBar, ...props }: TabsProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const [visited, setVisited] = useState([state.index]);
  if (!visited.includes(state.index)) setVisited([...visited, state.index]);

  return render(
    <View style={styles.barFirst}>
      {tabBar({ state, navigation })}
      <View style={styles.fill}>
        {state.routes.map(
          ({ key }, index) =>
            visited.includes(index) && (
              <WebScene key={key} isShown={index === state.index}>
                {descriptors[key]?.render()}
              </WebScene>
            ),
        )}
      </View>
    </View>,
  );
}

export const Stack: unknown = createNavigatorFactory(StackNavigator)();
export const BottomTabs: unknown = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The bar is at the bottom, but first for a keyboard, which would never get there through a list with no end.
  barFirst: { flex: 1, flexDirection: 'column-reverse' },
});
