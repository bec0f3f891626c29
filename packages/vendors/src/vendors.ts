import { adyen } from './adyen';
import { appStore } from './app-store';
import { expoPush } from './expo-push';
import { googleBooks } from './google-books';
import { googlePlay } from './google-play';
import { klevu } from './klevu';
import { omniva } from './omniva';
import { type Environment, parseSettings } from './settings';
import { smtp } from './smtp';
import { storage } from './storage';
import type { Vendor } from './vendor';

const required = { adyen, appStore, expoPush, googlePlay, omniva, smtp, storage };
/** The shop works without these. */
const optional = { googleBooks, klevu };

type ClientOf<V> = V extends { connect(settings: never): infer Client } ? Client : never;

export type Vendors = { readonly [Key in keyof typeof required]: ClientOf<(typeof required)[Key]> } & {
  readonly [Key in keyof typeof optional]: ClientOf<(typeof optional)[Key]> | null;
};

/** The vendors that this shop uses: the required ones, and the optional ones that have any setting. */
export function vendorsInUse(env: Environment): [key: keyof Vendors, vendor: Vendor<unknown, unknown>][] {
  const chosen = Object.entries(optional).filter(([, vendor]) =>
    Object.keys(vendor.settings.shape).some((variable) => env[variable]),
  );
  return [...Object.entries(required), ...chosen] as [keyof Vendors, Vendor<unknown, unknown>][];
}

/** Each client is made on first use, so a staff command needs only the settings of the vendors it calls. */
export function connectVendors(env: Environment): Vendors {
  const vendors: Record<string, unknown> = Object.fromEntries(
    Object.keys(optional).map((key) => [key, null]),
  );
  for (const [key, vendor] of vendorsInUse(env)) {
    let client: unknown;
    Object.defineProperty(vendors, key, {
      get: () => (client ??= vendor.connect(parseSettings(vendor.settings, env))),
    });
  }
  return vendors as Vendors;
}
