import type { PostgresPool } from 'kysely';

/** The requests that are waiting for a connection. It is where overload first shows. */
export class PoolQueue {
  private readonly waiting = new Set<{ since: number }>();

  get length(): number {
    return this.waiting.size;
  }

  get longestWaitMs(): number {
    const [first] = this.waiting;
    return first ? performance.now() - first.since : 0;
  }

  watch(pool: PostgresPool): PostgresPool {
    return {
      connect: () => {
        const waiter = { since: performance.now() };
        this.waiting.add(waiter);
        return pool.connect().finally(() => this.waiting.delete(waiter));
      },
      end: () => pool.end(),
    };
  }
}
