import { z } from 'zod';

import { ValueError } from './problems';
import type { ReadOptions } from './source';
import { readTable } from './table/read';
import { readInteger } from './values/numbers';

export interface Parcel {
  /** The order's number or id. */
  order: string;
  tracking?: string;
}

export function readOrderName(text: string): string {
  return z.guid().safeParse(text).data ?? String(readInteger(text.replace(/^#/, ''), 1, 999_999_999));
}

export function readTrackingCode(text: string): string {
  if (/^\d(?:[.,]\d+)?e\+\d+$/i.test(text)) {
    throw new ValueError(
      'is a tracking code that a spreadsheet rounded. Set the column to Text and paste it again.',
    );
  }
  // Carriers print long codes in groups.
  const code = text.replace(/\s/g, '');
  if (!/^[\w-]{1,50}$/.test(code)) throw new ValueError('is not a tracking code.');
  return code;
}

const columns = {
  order: {
    headers: ['order', 'order number', 'tellimus', 'tellimuse number', 'заказ', 'номер заказа'],
    read: readOrderName,
    required: true,
  },
  tracking: {
    headers: [
      'tracking',
      ...['tracking code', 'tracking number', 'saadetise kood', 'jälgimiskood', 'pakikood', 'трек-номер'],
    ],
    read: readTrackingCode,
  },
} as const;

export function readParcels(path: string, options?: ReadOptions): Promise<Parcel[]> {
  return readTable(path, columns, options);
}
