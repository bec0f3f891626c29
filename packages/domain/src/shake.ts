const THRESHOLD_G = 2.5;
const SHAKE_MS = 300;
/** A hand slows down each time it reverses. */
const LONGEST_DIP_MS = 150;
const COOLDOWN_MS = 2000;

export interface MotionSample {
  /** The size of the acceleration, gravity included. */
  g: number;
  atMs: number;
}

/** Makes a function that takes each sample in turn, and says whether it completes a shake. */
export function createShakeDetector(): (sample: MotionSample) => boolean {
  let run: { startMs: number; dipStartMs: number; isInDip: boolean } | null = null;
  let lastShakeMs = -Infinity;

  return ({ g, atMs }) => {
    // Time with no samples counts as a dip, so two bumps on either side of a pause never join.
    if (run && atMs - run.dipStartMs > LONGEST_DIP_MS) run = null;

    if (!(g > THRESHOLD_G) || atMs - lastShakeMs < COOLDOWN_MS) {
      if (run && !run.isInDip) run = { ...run, dipStartMs: atMs, isInDip: true };
      return false;
    }

    run = { startMs: run?.startMs ?? atMs, dipStartMs: atMs, isInDip: false };
    if (atMs - run.startMs < SHAKE_MS) return false;
    run = null;
    lastShakeMs = atMs;
    return true;
  };
}
