import { expect, test } from 'vitest';

import { shouldShed, type Importance } from './shedding';

const queue = (length: number, longestWaitMs: number) => ({ length, longestWaitMs });
const idle = queue(0, 0);
const kinds: Importance[] = ['browsing', 'personal', 'essential'];

test.each([
  ['a burst that moves', queue(500, 100), queue(500, 100), []],
  ['a few requests stuck behind a lock', queue(3, 9000), queue(3, 9000), []],
  ['a catalogue that is behind', idle, queue(200, 9000), ['browsing']],
  ['an owner pool that begins to lag', queue(200, 1000), idle, ['browsing']],
  ['an owner pool far behind', queue(200, 9000), idle, ['browsing', 'personal']],
])('what is shed for %s', (_name, db, catalogue, shed) => {
  expect(kinds.filter((kind) => shouldShed(kind, { db, catalogue }))).toEqual(shed);
});
