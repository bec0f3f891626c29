import type { Hono } from 'hono';

import type { Fault } from './faults';

/** A value that outlives a restart. Change `value`, then call `save`. */
export interface Saved<Value> {
  value: Value;
  save: () => void;
}

export interface StandInContext {
  /** Where `routes` answer, for the real client and for a browser. Its port may change at the next start. */
  url: string;
  /** The app's address. */
  shopUrl: string;
  /** The API's address, for webhooks. */
  apiUrl: string;
  /** The stand-in's own folder, for files too large for `saved`. */
  folder: string;
  /** Loads the JSON value of this name, made with `create` the first time: keys, sessions, sent mail. */
  saved: <Value>(name: string, create: () => Value | Promise<Value>) => Promise<Saved<Value>>;
  /** The fault that is switched on. `routes` obey it by themselves; a listener of one's own must ask. */
  fault: () => Fault | null;
}

/** A vendor's server on loopback. Each adds what tests and the sandbox page need to see or steer. */
export interface StandIn {
  /** The environment variables that point the real client here. */
  settings: Record<string, string>;
  routes?: Hono;
  close?: () => void | Promise<void>;
}
