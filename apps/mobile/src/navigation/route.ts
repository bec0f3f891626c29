import { createElement, lazy, type ComponentType, type ReactNode } from 'react';

import type { Tab } from './tabs';

export interface ScreenProps<Params> {
  params: Params;
}

type ScreenComponent<Params> = (props: ScreenProps<Params>) => ReactNode;

export interface RouteOptions {
  /** Its URL, such as `books/:id`. Other params go in the query string. */
  path: string;
  /** Params from a URL are strings unless parsed here. */
  parse?: Record<string, (value: string) => unknown>;
  /** The tab that a link to it opens in, if not Home. */
  tab?: Tab;
  /** A guest signs in first. */
  signIn?: boolean;
  /** Covers the tabs. */
  fullScreen?: boolean;
  /** Covers the tabs, slides up, and has a close button. */
  modal?: boolean;
  /** Shaking the phone does nothing here. */
  noShake?: boolean;
  /** For a screen with swipes of its own. */
  noSwipeBack?: boolean;
}

export interface Route<Params = never> extends RouteOptions {
  getScreen: () => ScreenComponent<Params>;
}

/** Metro runs a module when it is first used, so naming the screen in a function keeps it out of the start. */
export function route<Params = undefined>(
  getScreen: () => ScreenComponent<Params>,
  options: RouteOptions,
): Route<Params> {
  let screen: ScreenComponent<Params> | undefined;
  return { getScreen: () => (screen ??= getScreen()), ...options };
}

/** A screen whose code loads when it is first opened. After a failed load, opening it tries again. */
export function lazyScreen<Params = undefined>(
  load: () => Promise<ScreenComponent<Params>>,
): ScreenComponent<Params> {
  const attempt = (): ComponentType<ScreenProps<Params>> =>
    lazy(async () => {
      try {
        return { default: await load() };
      } catch (cause) {
        throw new ScreenLoadError(cause, () => (Loaded = attempt()));
      }
    });
  let Loaded = attempt();
  return (props) => createElement(Loaded, props);
}

/** React remembers a failed load, so the error carries the way to forget it. */
export class ScreenLoadError extends Error {
  readonly forget: () => void;

  constructor(cause: unknown, forget: () => void) {
    super('A screen’s code did not load', { cause });
    this.forget = forget;
  }
}
