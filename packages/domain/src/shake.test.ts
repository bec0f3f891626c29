import { describe, expect, test } from 'vitest';

import { createShakeDetector } from './shake';

/** The size of the acceleration over time. These are modelled from the physics, not recorded. */
type Trace = (ms: number) => number;

const wave = (ms: number, hertz: number) => Math.sin((2 * Math.PI * hertz * ms) / 1000);

const handShake =
  (hertz: number, peakG: number): Trace =>
  (ms) =>
    Math.hypot(peakG * wave(ms, hertz), 1);

/** A sway with a sharp heel strike at each step. */
const steps =
  (perSecond: number, strikeG: number): Trace =>
  (ms) =>
    ms % (1000 / perSecond) < 50 ? strikeG : 1 + 0.4 * wave(ms, perSecond);

/** Free fall, a hard landing, two shrinking bounces, then rest. */
const droppedOnTable: Trace = (ms) => {
  const hit = [
    [250, 12],
    [390, 6],
    [470, 3],
  ].find(([start]) => ms >= start! && ms < start! + 25);
  return hit?.[1] ?? (ms < 500 ? 0 : 1);
};

const burst =
  (...spans: [number, number][]): Trace =>
  (ms) =>
    spans.some(([from, to]) => ms >= from && ms < to) ? 3 : 1;

function shakesIn(trace: Trace, durationMs: number, stepMs = 10) {
  const detect = createShakeDetector();
  const times = Array.from({ length: durationMs / stepMs }, (_, index) => index * stepMs);
  return times.filter((atMs) => detect({ g: trace(atMs), atMs }));
}

describe.each([10, 20, 40])('sampled every %i ms', (stepMs) => {
  test.each([
    [3, 3.5],
    [4, 3],
    [6, 4],
  ])('a hand shake at %i Hz and %f g counts once', (hertz, peakG) => {
    expect(shakesIn(handShake(hertz, peakG), 1000, stepMs)).toHaveLength(1);
  });

  test.each([
    ['a walk', steps(2, 1.9)],
    ['a run', steps(3, 3.5)],
    ['a phone dropped on a table', droppedOnTable],
    ['a gentle wave', handShake(3, 2)],
  ])('%s does not count', (_, trace) => {
    expect(shakesIn(trace, 10_000, stepMs)).toEqual([]);
  });
});

test('a shake takes 300 ms', () => {
  expect(shakesIn(burst([0, 300]), 1000)).toEqual([]);
  expect(shakesIn(burst([0, 310]), 1000)).toEqual([300]);
});

test('a dip of 150 ms is forgiven, and a longer one is not', () => {
  expect(shakesIn(burst([0, 100], [250, 350]), 1000)).toEqual([300]);
  expect(shakesIn(burst([0, 100], [260, 360]), 1000)).toEqual([]);
});

test('shaking on counts again only after the cooldown', () => {
  expect(shakesIn(() => 3, 5000)).toEqual([300, 2600, 4900]);
});

test('bumps with no samples between them do not join', () => {
  expect(shakesIn(() => 3, 5000, 500)).toEqual([]);
});
