/** A code counts as shown anew once it has been out of view this long. */
const ABSENCE_MS = 2500;

/** Turns the camera's stream of repeats into one event each time a code is held up. */
export class Sightings {
  readonly #lastSeen = new Map<string, number>();

  knows(code: string): boolean {
    return this.#lastSeen.has(code);
  }

  isNew(code: string, now: number): boolean {
    const isNew = now - (this.#lastSeen.get(code) ?? -Infinity) > ABSENCE_MS;
    this.#lastSeen.set(code, now);
    return isNew;
  }

  /** Time spent with the camera off is no absence: the book just opened may still be in front of it. */
  resume(now: number): void {
    const latest = Math.max(...this.#lastSeen.values());
    for (const [code, seen] of this.#lastSeen) this.#lastSeen.set(code, seen + now - latest);
  }
}
