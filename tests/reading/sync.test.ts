import { randomUUID } from 'node:crypto';

import { type Mark, type Position, syncReading } from '@bookstore/domain/api/reading';
import { afterAll, describe, expect, it } from 'vitest';

import { type Customer, startTestShop } from '../support/test-shop';

const shop = await startTestShop();
afterAll(shop.close);

const { id: bookId } = await shop.addBook({ format: 'ebook' });
await shop.db
  .insertInto('ebookFiles')
  .values({ bookId, objectName: 'a.epub', sizeBytes: 1, md5: '0'.repeat(32) })
  .execute();

const [phone, tablet] = [randomUUID(), randomUUID()];
const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();
const cfi = 'epubcfi(/6/4!/4/2/1:0)';

const position = (deviceId: string, progress: number, minutes: number): Position => ({
  bookId,
  deviceId,
  cfi,
  progress,
  updatedAt: minutesAgo(minutes),
});

const highlight = (changes: Partial<Mark> = {}): Mark => ({
  id: randomUUID(),
  bookId,
  cfi,
  endCfi: 'epubcfi(/6/4!/4/2/1:9)',
  excerpt: 'Tee tööd',
  progress: 0.1,
  colour: 'yellow',
  note: '',
  removed: false,
  revision: 0,
  ...changes,
});

type Sent = { since?: number; positions?: Position[]; marks?: Mark[] };
const body = (sent: Sent) => ({ body: { since: 0, positions: [], marks: [], ...sent } });
const sync = (customer: Customer, sent: Sent = {}) => customer.call(syncReading, body(sent));

describe('positions', () => {
  it('keeps each device’s latest, whatever order they arrive in', async () => {
    const mari = await shop.signUp();
    await sync(mari, { positions: [position(phone, 0.6, 5), position(phone, 0.4, 8)] });
    await sync(mari, { positions: [position(phone, 0.5, 7)] });
    const { positions } = await sync(mari, { positions: [position(tablet, 0.2, 1)] });
    expect(Object.fromEntries(positions.map((it) => [it.deviceId, it.progress]))).toEqual({
      [phone]: 0.6,
      [tablet]: 0.2,
    });
  });

  it('clamps a stamp from the future, so that the next page turn still counts', async () => {
    const mari = await shop.signUp();
    const { positions } = await sync(mari, { positions: [position(phone, 0.1, -60 * 24 * 365)] });
    expect(Date.parse(positions[0]!.updatedAt)).toBeLessThanOrEqual(Date.now());
    expect(await sync(mari, { positions: [position(phone, 0.2, -1)] })).toMatchObject({
      positions: [{ progress: 0.2 }],
    });
  });

  it('remembers the five devices that read last', async () => {
    const mari = await shop.signUp();
    const sent = [1, 2, 3, 4, 5, 6].map((age) => position(randomUUID(), age / 10, age));
    const { positions } = await sync(mari, { positions: sent });
    expect(positions.map((it) => it.progress).sort()).toEqual([0.1, 0.2, 0.3, 0.4, 0.5]);
  });
});

describe('marks', () => {
  it('stores an edit of the current revision, and hands back the current mark for a stale one', async () => {
    const mari = await shop.signUp();
    const first = await sync(mari, { marks: [highlight()] });
    const [stored, since] = [first.marks[0]!, first.revision];
    await sync(mari, { since, marks: [{ ...stored, note: 'From the phone' }] });

    const stale = await sync(mari, { since, marks: [{ ...stored, removed: true }] });
    expect(stale.marks).toMatchObject([{ note: 'From the phone', removed: false }]);
    expect(await sync(mari, { since: stale.revision })).toEqual({
      positions: [],
      marks: [],
      revision: stale.revision,
      more: false,
    });
  });

  it('hands a new device everything, in parts, and refuses to go past the limit', async () => {
    const mari = await shop.signUp();
    const addMarks = (count: number) =>
      shop.sql(
        `insert into shop.reading_marks (customer_id, id, book_id, cfi, excerpt, progress, colour, note, removed)
         select $1, gen_random_uuid(), $2, $3, '', 0, 'yellow', '', false from generate_series(1, $4::int)`,
        [mari.id, bookId, cfi, count],
      );
    await addMarks(501);
    await sync(mari, { positions: [position(phone, 0.3, 1)] });

    const first = await sync(mari);
    const rest = await sync(mari, { since: first.revision });
    expect([first.marks.length, first.positions.length, first.more]).toEqual([500, 0, true]);
    expect([rest.marks.length, rest.positions.length, rest.more]).toEqual([1, 1, false]);

    await addMarks(50_000 - 501);
    expect(await mari.refusal(syncReading, body({ marks: [highlight()] }))).toMatchObject({
      code: 'limit_reached',
    });
  });
});

it('keeps each customer’s reading to themselves', async () => {
  const [mari, juhan] = [await shop.signUp(), await shop.signUp()];
  const { marks } = await sync(mari, {
    positions: [position(phone, 0.6, 1)],
    marks: [highlight({ note: 'Private' })],
  });

  expect(await sync(juhan)).toMatchObject({ positions: [], marks: [] });
  await sync(juhan, { marks: [{ ...marks[0]!, note: 'Overwritten' }] });
  expect((await sync(mari)).marks).toMatchObject([{ note: 'Private' }]);
  await expect(juhan.sql('update shop.reading_marks set customer_id = $1', [mari.id])).rejects.toThrow(
    /permission/,
  );
  await expect(shop.guest.sql('select * from shop.reading_positions')).rejects.toThrow(/permission/);
  expect(await shop.guest.refusal(syncReading, body({}))).toMatchObject({ code: 'not_signed_in' });
});

it('passes over an unknown book without losing the rest, and refuses what is malformed', async () => {
  const mari = await shop.signUp();
  const reply = await sync(mari, { marks: [highlight({ bookId: randomUUID() }), highlight()] });
  expect(reply.marks).toHaveLength(1);

  for (const sent of [
    { marks: [highlight({ cfi: 'page 4' })] },
    { marks: [highlight({ note: 'a\0b' })] },
    { positions: [{ ...position(phone, 0.5, 1), updatedAt: '0000-01-01T00:00:00Z' }] },
  ]) {
    expect(await mari.refusal(syncReading, body(sent))).toMatchObject({ code: 'invalid_request' });
  }
});
