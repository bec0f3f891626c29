import { startAdyen } from './adyen/adyen';
import { startAppStore } from './app-store/app-store';
import { startExpoPush } from './expo-push/expo-push';
import { startGoogleBooks } from './google-books/google-books';
import { startGooglePlay } from './google-play/google-play';
import { startKlevu } from './klevu/klevu';
import { startOmniva } from './omniva/omniva';
import { startSmtp } from './smtp/smtp';
import type { StandIn, StandInContext } from './stand-in';
import { startStorage } from './storage/storage';

export const starters = {
  adyen: startAdyen,
  appStore: startAppStore,
  expoPush: startExpoPush,
  googleBooks: startGoogleBooks,
  googlePlay: startGooglePlay,
  klevu: startKlevu,
  omniva: startOmniva,
  smtp: startSmtp,
  storage: startStorage,
} satisfies Record<string, (context: StandInContext) => StandIn | Promise<StandIn>>;

export type StandInName = keyof typeof starters;
export type StandIns = { [Name in StandInName]: Awaited<ReturnType<(typeof starters)[Name]>> };

export const standInNames = Object.keys(starters) as StandInName[];
