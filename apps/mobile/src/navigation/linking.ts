import { brand } from '@bookstore/domain/brand';
import {
  findFocusedRoute,
  getPathFromState,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
  type PartialState,
} from '@react-navigation/native';

import { actionToOpen, routeOptions, screenAt, urlConfig } from './navigate';
import { isTab, stackOf, tabs, TABS_ROUTE, type Tab } from './tabs';

type State = PartialState<NavigationState>;
type Target = ReturnType<typeof screenAt>;

function inTab(tab: Tab, stack: Target[]): State['routes'][number] {
  const state = { index: stack.length - 1, routes: stack };
  return { name: TABS_ROUTE, state: { routes: [{ name: stackOf(tab), state }] } };
}

/** A linked screen opens over its tab's first, so that Back has somewhere to go. */
function stateFor(target: Target): State {
  if (isTab(target.name)) return { routes: [inTab(target.name, [target])] };
  const { fullScreen, modal, tab = 'Home' } = routeOptions.get(target.name) ?? {};
  const first = { name: tab };
  return (fullScreen ?? modal)
    ? { index: 1, routes: [inTab(tab, [first]), target] }
    : { routes: [inTab(tab, [first, target])] };
}

function targetOf(state: State | NavigationState): Target {
  const { name = '', params } = findFocusedRoute(state) ?? {};
  // A tab that has not drawn its stack yet is about to show its first screen.
  return routeOptions.has(name)
    ? { name, params }
    : { name: tabs.find((tab) => stackOf(tab) === name) ?? 'Home' };
}

export const linking: LinkingOptions<ParamListBase> = {
  // The system hands over only links to the shop's own site.
  prefixes: [`${brand.scheme}://`, 'https://*'],
  // A phone passes on the part after `#`, which would match no screen.
  getStateFromPath: (path) => stateFor(screenAt(path.replace(/#.*/, ''))),
  getPathFromState: (state) => getPathFromState({ routes: [targetOf(state)] }, urlConfig()),
  getActionFromState: (state) => {
    const { name, params } = targetOf(state);
    return actionToOpen(name, params) as ReturnType<NonNullable<typeof linking.getActionFromState>>;
  },
};
