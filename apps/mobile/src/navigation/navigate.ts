import {
  CommonActions,
  createNavigationContainerRef,
  getStateFromPath,
  StackActions,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';

import { currentAccount } from '@/session/account';

import type { RouteOptions } from './route';
import { isTab, stackOf, TABS_ROUTE } from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Filled by the navigator. Screens import this file, so it cannot import them. */
export const routeOptions = new Map<string, RouteOptions>();

type Destination = {
  [Name in keyof ScreenParams]: object extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : undefined extends ScreenParams[Name]
      ? [name: Name, params?: ScreenParams[Name]]
      : [name: Name, params: ScreenParams[Name]];
}[keyof ScreenParams];

const NOT_FOUND = { name: 'NotFound', params: undefined };

let urls: ReturnType<typeof urlConfig> | undefined;
let early: (() => void) | undefined;
let afterSignIn: { action: (() => void) | undefined; depth: number } | undefined;

const depth = (): number => navigationRef.getRootState()?.routes.length ?? 0;

export function currentRouteOptions(): RouteOptions | undefined {
  return navigationRef.isReady() ? routeOptions.get(navigationRef.getCurrentRoute()?.name ?? '') : undefined;
}

/** A screen has one URL, whichever tab it was opened in, so URLs are matched against a flat list. */
export function urlConfig(): { screens: Record<string, Pick<RouteOptions, 'path' | 'parse'>> } {
  return (urls ??= {
    screens: Object.fromEntries([...routeOptions].map(([name, { path, parse }]) => [name, { path, parse }])),
  });
}

export function screenAt(path: string): { name: string; params?: object } {
  try {
    const [{ name, params } = NOT_FOUND] = getStateFromPath(path, urlConfig())?.routes ?? [];
    return { name, params };
  } catch {
    // Its percent-encoding is broken.
    return NOT_FOUND;
  }
}

export function actionToOpen(name: string, params: object | undefined): NavigationAction {
  if (!isTab(name)) return StackActions.push(name, params);
  const target = { screen: stackOf(name), params: { screen: name, params, pop: true } };
  return CommonActions.navigate(TABS_ROUTE, target, { pop: true });
}

function whenAllowed(name: string, go: () => void): void {
  // A tap on a notification can come before the navigator exists.
  if (!navigationRef.isReady()) early = () => whenAllowed(name, go);
  else if (routeOptions.get(name)?.signIn) withAccount(go);
  else go();
}

/** Opens a screen over the current one, or goes to a tab. */
export function open(...[name, params]: Destination): void {
  whenAllowed(name, () => {
    const current = navigationRef.getCurrentRoute();
    const isDoubleTap = current?.name === name && hashKey([current.params]) === hashKey([params]);
    if (!isDoubleTap) navigationRef.dispatch(actionToOpen(name, params));
  });
}

/** Opens the screen that a link within the shop points to. */
export function openPath(path: string): void {
  const { name, params } = screenAt(path);
  open(...([name, params] as Destination));
}

/** Opens a screen in place of the current one, so that Back skips it. */
export function replace(...[name, params]: Destination): void {
  whenAllowed(name, () => {
    const { fullScreen, modal } = routeOptions.get(name) ?? {};
    // A screen above the tabs cannot take the place of one inside them.
    const leavesTabs = depth() === 1 && (fullScreen ?? modal);
    if (leavesTabs) navigationRef.dispatch(StackActions.pop());
    navigationRef.dispatch(
      leavesTabs || isTab(name) ? actionToOpen(name, params) : StackActions.replace(name, params),
    );
  });
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else open('Home');
}

function popRootTo(wanted: number): void {
  const target = navigationRef.getRootState()?.key;
  if (depth() > wanted) navigationRef.dispatch({ ...StackActions.pop(depth() - wanted), target });
}

/** Returns to the tabs. */
export function closeFullScreens(): void {
  popRootTo(1);
}

/** Closes every screen, so that none keeps what the last account saw or typed. */
export function startOver(): void {
  if (!navigationRef.isReady()) return;
  navigationRef.resetRoot({
    routes: [{ name: TABS_ROUTE, state: { routes: [{ name: stackOf('Account') }] } }],
  });
}

/** Runs the action now, or for a guest, once they have signed in. It is dropped if they turn back. */
export function withAccount(action?: () => void): void {
  if (currentAccount()) return action?.();
  afterSignIn ??= { action, depth: depth() };
  open('SignIn');
}

/** Closes the sign-in screens and does what the guest had tapped. */
export function finishSignIn(): void {
  const pending = afterSignIn;
  const signIn = navigationRef.getRootState()?.routes.findIndex(({ name }) => name === 'SignIn') ?? -1;
  afterSignIn = undefined;
  popRootTo(pending?.depth ?? Math.max(1, signIn));
  pending?.action?.();
}

export function onNavigatorReady(): void {
  early?.();
  early = undefined;
  afterSignIn = undefined;
}

export function onNavigated(): void {
  if (afterSignIn && depth() <= afterSignIn.depth) afterSignIn = undefined;
}
