import type pg from 'pg';

import { insertRows } from './demo';

// The towns and streets are real; the stores and their phone numbers are not.
const STORES: [
  code: string,
  name: string,
  town: string,
  street: string,
  lat: number,
  lng: number,
  closes: string,
][] = [
  ['tallinn-vanalinn', 'Tallinn Vanalinn', 'Tallinn', 'Pikk 21', 59.4389, 24.7458, '21:00'],
  ['tallinn-kalamaja', 'Tallinn Kalamaja', 'Tallinn', 'Kopli 14', 59.4432, 24.7311, '20:00'],
  ['tallinn-lasnamae', 'Tallinn Lasnamäe', 'Tallinn', 'Pae 70', 59.4361, 24.8189, '21:00'],
  ['tartu', 'Tartu Kesklinn', 'Tartu', 'Rüütli 9', 58.3812, 26.7213, '21:00'],
  ['narva', 'Narva', 'Narva', 'Puškini 15', 59.3785, 28.1932, '20:00'],
  ['parnu', 'Pärnu', 'Pärnu', 'Rüütli 30', 58.3846, 24.5012, '20:00'],
  ['viljandi', 'Viljandi', 'Viljandi', 'Lossi 18', 58.3633, 25.5985, '19:00'],
  ['rakvere', 'Rakvere', 'Rakvere', 'Laada 12', 59.3478, 26.3606, '19:00'],
  ['kuressaare', 'Kuressaare', 'Kuressaare', 'Lossi 5', 58.2522, 22.4849, '18:00'],
  ['haapsalu', 'Haapsalu', 'Haapsalu', 'Karja 8', 58.9461, 23.5366, '18:00'],
  ['johvi', 'Jõhvi', 'Jõhvi', 'Rakvere 6', 59.3587, 27.4113, '19:00'],
  ['voru', 'Võru', 'Võru', 'Jüri 20', 57.8459, 27.0004, '18:00'],
];

export async function seedStores(db: pg.Client): Promise<void> {
  const stores = STORES.map(([code, name, town, street, lat, lng], index) => ({
    code,
    name,
    town,
    address_line: `${street}, ${town}`,
    phone: `+372 000 01${String(index + 1).padStart(2, '0')}`,
    lat,
    lng,
  }));
  await insertRows(db, 'shop.stores', stores);

  await db.query(
    `insert into shop.store_hours (store_id, day, opens, closes)
     select id, day, '10:00', case when day = 7 then closes - interval '2 hours' else closes end
     from unnest($1::text[], $2::time[]) as given (code, closes)
     join shop.stores using (code), generate_series(1, 7) as day
     where day < 7 or closes > '18:00'`,
    [STORES.map((store) => store[0]), STORES.map((store) => store[6])],
  );
  await renewHolidays(db);
}

/** Gives the demo's stores the holidays of a year that has none yet. */
async function addHolidays(db: pg.Client, yearsAhead: number): Promise<void> {
  await db.query(
    `insert into shop.store_holidays (store_id, date, opens, closes)
     select id, make_date(year, month, day), opens::time, closes::time
     from shop.stores, cast(extract(year from now()) + $1 as integer) as year, (values
       (1, 1, null, null), (2, 24, '10:00', '15:00'), (6, 23, '10:00', '15:00'), (6, 24, null, null),
       (12, 24, '10:00', '14:00'), (12, 25, null, null), (12, 31, '10:00', '16:00')
     ) as holidays (month, day, opens, closes)
     where code = any ($2) and not exists (select from shop.store_holidays where extract(year from date) = year)`,
    [yearsAhead, STORES.map(([code]) => code)],
  );
}

export async function renewHolidays(db: pg.Client): Promise<void> {
  for (const yearsAhead of [0, 1]) await addHolidays(db, yearsAhead);
}

/** Puts the more popular printed books on some of the stores' shelves. */
export async function seedShelves(db: pg.Client): Promise<void> {
  await db.query(`
    insert into shop.store_stock (book_id, store_id, qty)
    select books.id, stores.id, 1 + draw % 4
    from (select id, isbn from shop.books where format = 'print' order by popularity desc, isbn limit 3000) books,
      shop.stores, get_byte(decode(md5(isbn || code), 'hex'), 0) as draw
    where draw < 110
  `);
}
