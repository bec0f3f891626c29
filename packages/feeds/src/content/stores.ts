import { FeedError, quoted } from '../problems';
import type { ReadOptions } from '../source';
import { readTable } from '../table/read';
import { readDecimal } from '../values/numbers';
import { readLine } from '../values/text';
import { type Hours, readHours } from '../values/time';

const required = <Value>(read: (text: string) => Value, ...headers: [string, ...string[]]) =>
  ({ read, headers, required: true }) as const;
const day = (...headers: [string, ...string[]]) => required(readHours, ...headers);

const columns = {
  code: required(readLine, 'code', 'kood', 'код'),
  name: required(readLine, 'name', 'nimi', 'название'),
  town: required(readLine, 'town', 'city', 'linn', 'город'),
  addressLine: required(readLine, 'address', 'aadress', 'адрес'),
  phone: { read: readLine, headers: ['phone', 'telefon', 'телефон'] as const },
  lat: required((text) => readDecimal(text, -90, 90), 'lat', 'latitude', 'laiuskraad', 'широта'),
  lng: required((text) => readDecimal(text, -180, 180), 'lng', 'lon', 'longitude', 'pikkuskraad', 'долгота'),
  mon: day('mon', 'monday', 'esmaspäev', 'e', 'понедельник', 'пн'),
  tue: day('tue', 'tuesday', 'teisipäev', 't', 'вторник', 'вт'),
  wed: day('wed', 'wednesday', 'kolmapäev', 'k', 'среда', 'ср'),
  thu: day('thu', 'thursday', 'neljapäev', 'n', 'четверг', 'чт'),
  fri: day('fri', 'friday', 'reede', 'r', 'пятница', 'пт'),
  sat: day('sat', 'saturday', 'laupäev', 'l', 'суббота', 'сб'),
  sun: day('sun', 'sunday', 'pühapäev', 'p', 'воскресенье', 'вс'),
};

export interface StoreRecord {
  code: string;
  name: string;
  town: string;
  addressLine: string;
  phone?: string;
  lat: number;
  lng: number;
  /** Monday first; null on a closed day. */
  week: (Hours | null)[];
}

const isInEstonia = (lat: number, lng: number) => lat > 57 && lat < 60 && lng > 21 && lng < 29;

export async function readStores(path: string, options?: ReadOptions): Promise<StoreRecord[]> {
  const rows = await readTable(path, columns, options);
  const codes = new Set<string>();
  return rows.map(({ line, mon, tue, wed, thu, fri, sat, sun, ...store }) => {
    if (isInEstonia(store.lng, store.lat))
      throw new FeedError(`Line ${line}: the latitude and the longitude have changed places.`);
    if (codes.has(store.code.toLowerCase()))
      throw new FeedError(`Line ${line}: the code ${quoted(store.code)} is there twice.`);
    codes.add(store.code.toLowerCase());
    return { ...store, week: [mon, tue, wed, thu, fri, sat, sun] };
  });
}
