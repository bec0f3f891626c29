import { z } from 'zod';

import { readReply, SAVED_REPLIES_LIMIT, saveReply } from '@/api/saved-replies';

import { diskOf } from './disk';
import { stored } from './stored';

const first = () => stored({ scope: 'device', key: 'size', schema: z.number(), initial: 0 });
const second = () =>
  stored({
    scope: 'device',
    key: 'size',
    version: 2,
    schema: z.object({ points: z.number() }),
    migrate: (points) => ({ points }),
    initial: { points: 0 },
  });

test('a later version of the app carries an older value over', () => {
  first().set(18);
  expect(second().get()).toEqual({ points: 18 });
});

test('an earlier version neither reads nor destroys a newer value', () => {
  second().set({ points: 18 });
  expect(first().get()).toBe(0);
  expect(second().get()).toEqual({ points: 18 });
});

test.each(['{"version":1,"val', '{"version":1,"value":"big"}', 'null'])(
  'the damaged value %s is reported',
  (text) => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    diskOf(null).set('size', text);
    expect(first().get()).toBe(0);
    expect(warn).toHaveBeenCalled();
    warn.mockRestore();
  },
);

test('saved replies stay within their limit, and the oldest goes first', () => {
  const large = 'x'.repeat(SAVED_REPLIES_LIMIT * 0.3);
  for (const name of ['home', 'a', 'b', 'home', 'c']) saveReply(null, name, large);
  saveReply(null, 'too large', large.repeat(4));

  const kept = ['home', 'a', 'b', 'c', 'too large'].filter((name) => readReply(null, name, z.string()));
  expect(kept).toEqual(['home', 'b', 'c']);
});
