const TICK_MS = 20;

export function hapticTick(): void {
  // Safari cannot vibrate, and Chrome reports an error if asked before the first tap.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(TICK_MS);
}
