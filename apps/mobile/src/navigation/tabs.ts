import { createContext } from 'react';

/** Each tab is named for the screen at the bottom of its stack. */
export const tabs = ['Home', 'Discover', 'Search', 'Wishlist', 'Account'] as const;
export type Tab = (typeof tabs)[number];

export function isTab(name: string): name is Tab {
  return (tabs as readonly string[]).includes(name);
}

export const TABS_ROUTE = 'Tabs';
export const stackOf = (tab: Tab): string => `${tab}Stack`;

/** The tab bar keeps clear of the phone's bottom edge, so a screen over it need not. */
export const IsOverTabBar = createContext(false);
