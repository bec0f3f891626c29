import { FeedError, quoted } from '../problems';
import { readTable } from '../table/read';
import { readDecimal } from '../values/numbers';
import { readLine } from '../values/text';
import { type Hours, readHours } from './values';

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
  mon: day('mon', 'monday', 'esmaspäev', 'понедельник', 'пн'),
  tue: day('tue', 'tuesday', 'teisipäev', 'вторник', 'вт'),
  wed: day('wed', 'wednesday', 'kolmapäev', 'среда', 'ср'),
  thu: day('thu', 'thursday', 'neljapäev', 'четверг', 'чт'),
  fri: day('fri', 'friday', 'reede', 'пятница', 'пт'),
  sat: day('sat', 'saturday', 'laupäev', 'суббота', 'сб'),
  sun: day('sun', 'sunday', 'pühapäev', 'воскресенье', 'вс'),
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

export async function readStores(path: string, encoding?: string): Promise<StoreRecord[]> {
  const rows = await readTable(path, columns, { encoding });
  const codes = new Set<string>();
  return rows.map(({ line, mon, tue, wed, thu, fri, sat, sun, ...store }) => {
    if (codes.has(store.code))
      throw new FeedError(`Line ${line}: the code ${quoted(store.code)} is there twice.`);
    codes.add(store.code);
    return { ...store, week: [mon, tue, wed, thu, fri, sat, sun] };
  });
}
