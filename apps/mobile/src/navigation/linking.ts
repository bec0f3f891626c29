import { brand } from '@bookstore/domain/brand';
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
  type PartialState,
} from '@react-navigation/native';

import { actionToOpen } from './navigate';
import type { RouteOptions } from './route';
import { routes } from './routes';
import { isTab, stackOf, TABS_ROUTE, type Tab } from './tabs';

type State = PartialState<NavigationState>;
type Target = { name: string; params?: object };

const options: Record<string, RouteOptions> = routes;

// A screen has one URL, whichever tab it was opened in, so URLs are matched against a flat list.
const flat = {
  screens: Object.fromEntries(
    Object.entries(options).map(([name, { path, parse }]) => [name, { path, parse }]),
  ),
};

function inTab(tab: Tab, stack: Target[]): State['routes'][number] {
  const state = { index: stack.length - 1, routes: stack };
  return { name: TABS_ROUTE, state: { routes: [{ name: stackOf(tab), state }] } };
}

/** A linked screen opens over Home, so that Back has somewhere to go. */
function stateFor({ name, params }: Target): State {
  if (isTab(name)) return { routes: [inTab(name, [{ name, params }])] };
  const home = { name: 'Home' };
  return (options[name]?.fullScreen ?? options[name]?.modal)
    ? { index: 1, routes: [inTab('Home', [home]), { name, params }] }
    : { routes: [inTab('Home', [home, { name, params }])] };
}

function targetOf(path: string): Target {
  try {
    return getStateFromPath(path, flat)?.routes[0] ?? { name: 'NotFound' };
  } catch {
    // Its percent-encoding is broken.
    return { name: 'NotFound' };
  }
}

export const linking: LinkingOptions<ParamListBase> = {
  // The system hands over only links to the shop's own site.
  prefixes: [`${brand.scheme}://`, 'https://*', 'http://*'],
  getStateFromPath: (path) => stateFor(targetOf(path)),
  getPathFromState: (state) => {
    const { name = 'Home', params } = findFocusedRoute(state) ?? {};
    // A tab that has not drawn its stack yet is about to show its first screen.
    const screen = name in options ? { name, params } : { name: name.replace(/Stack$/, '') };
    return screen.name in options ? getPathFromState({ routes: [screen] }, flat) : '/';
  },
  getActionFromState: (state) => {
    const { name = 'Home', params } = findFocusedRoute(state) ?? {};
    return actionToOpen(name, params) as ReturnType<NonNullable<typeof linking.getActionFromState>>;
  },
};
