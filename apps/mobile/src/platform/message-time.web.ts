/** A browser does not tell who needs longer, so a button's time starts only at the next tap or click. */
export async function messageTime(usualMs: number, hasButton: boolean): Promise<number | null> {
  if (hasButton) await new Promise((tapped) => addEventListener('pointerdown', tapped, { once: true }));
  return usualMs;
}
