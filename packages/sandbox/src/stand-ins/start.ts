import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { API_PATH } from '@bookstore/domain/hosting';
import { Hono } from 'hono';

import type { Gateway } from '../gateway';
import { readJson, writeJson } from '../json-file';
import { unlessOffline } from '../page/offline';
import { obey, type Fault } from './faults';
import { standInNames, starters, type StandInName, type StandIns } from './registry';
import type { Saved, StandIn } from './stand-in';

export const STAND_INS_PATH = '/sandbox/vendors';

export type Faults = Partial<Record<StandInName, Fault | null>>;

async function loadSaved<Value>(path: string, create: () => Value | Promise<Value>): Promise<Saved<Value>> {
  const stored = readJson<Value>(path);
  const saved: Saved<Value> = { value: stored ?? (await create()), save: () => writeJson(path, saved.value) };
  if (stored === undefined) saved.save();
  return saved;
}

export async function startStandIns(
  gateway: Gateway,
  root: string,
  faults: Faults,
  onClose: (cleanup: () => unknown) => void,
): Promise<StandIns> {
  const start = async (name: StandInName): Promise<[StandInName, StandIn]> => {
    const path = `${STAND_INS_PATH}/${name}`;
    const folder = join(root, name);
    mkdirSync(folder, { recursive: true });
    const fault = (): Fault | null => faults[name] ?? null;

    const standIn: StandIn = await starters[name]({
      url: gateway.url + path,
      shopUrl: gateway.url,
      apiUrl: gateway.url + API_PATH,
      folder,
      saved: (file, create) => loadSaved(join(folder, `${file}.json`), create),
      fault,
    });
    onClose(() => standIn.close?.());
    const server = new Hono().use(obey(fault)).route(path, standIn.routes ?? new Hono());
    gateway.mount(path, unlessOffline(gateway.url, server.fetch));
    return [name, standIn];
  };
  const starting = standInNames.map(start);
  // If one fails, the others must have said how to close them.
  await Promise.allSettled(starting);
  return Object.fromEntries(await Promise.all(starting)) as StandIns;
}
