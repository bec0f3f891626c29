import type { MotionSample } from '@bookstore/domain/shake';
import { Accelerometer } from 'expo-sensors';

const SAMPLE_INTERVAL_MS = 20;

export function watchMotion(listener: (sample: MotionSample) => void): () => void {
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  // The sensor's own clock, in seconds, stays true when a busy app gets its samples in a bunch.
  const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
    listener({ g: Math.hypot(x, y, z), atMs: timestamp * 1000 }),
  );
  return () => subscription.remove();
}

/** An app needs no permission for the accelerometer. */
export function allowMotion(): void {}
