import type { Locker } from '@bookstore/domain/api/delivery';
import { z } from 'zod';

import { call, jsonOf } from '../call';
import { defineVendor } from '../vendor';

const part = z
  .string()
  .nullish()
  .transform((text) => (text === 'NULL' ? '' : (text?.trim() ?? '')));

/** An Estonian locker that has a place on the map. Any other row is passed over. */
const lockerRow = z
  .object({
    ZIP: z.string().trim().min(1).max(20),
    NAME: z.string().trim().min(1),
    TYPE: z.literal('0'),
    A0_NAME: z.literal('EE'),
    A1_NAME: part,
    A2_NAME: part,
    A3_NAME: part,
    A5_NAME: part,
    A7_NAME: part,
    X_COORDINATE: z.coerce.number().min(20).max(30),
    Y_COORDINATE: z.coerce.number().min(56).max(61),
  })
  .transform((row): Locker => ({
    id: row.ZIP,
    name: row.NAME,
    addressLine: `${row.A5_NAME} ${row.A7_NAME}`.trim(),
    // In a city the third level is a district, and in the country the second is a parish.
    town: !row.A3_NAME || row.A3_NAME.endsWith('linnaosa') ? row.A2_NAME : row.A3_NAME,
    county: row.A1_NAME,
    lat: row.Y_COORDINATE,
    lng: row.X_COORDINATE,
  }));

export const omniva = defineVendor({
  name: 'Omniva',
  settings: z.object({ OMNIVA_URL: z.url().default('https://www.omniva.ee/locations.json') }),
  connect: ({ OMNIVA_URL }) => ({
    async listLockers(): Promise<Locker[]> {
      const rows = await call('Omniva', OMNIVA_URL, jsonOf(z.array(z.unknown())), {
        deadlineMs: 20_000,
        retries: 1,
      });
      const lockers = rows.flatMap((row) => lockerRow.safeParse(row).data ?? []);
      return [...new Map(lockers.map((locker) => [locker.id, locker])).values()];
    },
  }),
  async probe(client) {
    if ((await client.listLockers()).length === 0) throw new Error('Omniva lists no locker in Estonia.');
  },
});
