import type { MotionSample } from '@bookstore/domain/shake';

const GRAVITY = 9.80665;

export function watchMotion(listener: (sample: MotionSample) => void): () => void {
  const onMotion = ({ accelerationIncludingGravity: force, timeStamp }: DeviceMotionEvent): void =>
    listener({ g: Math.hypot(force?.x ?? 0, force?.y ?? 0, force?.z ?? 0) / GRAVITY, atMs: timeStamp });
  addEventListener('devicemotion', onMotion);
  return () => removeEventListener('devicemotion', onMotion);
}

/** Safari reports motion only after asking, and asks only in answer to a tap. */
export function allowMotion(): void {
  const { DeviceMotionEvent } = window as {
    DeviceMotionEvent?: { requestPermission?: () => Promise<string> };
  };
  void DeviceMotionEvent?.requestPermission?.();
}
