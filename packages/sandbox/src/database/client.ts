import pg from 'pg';

/** Runs `work` on a connection of its own. */
export async function withClient<Result>(
  target: string | pg.ClientConfig,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    ...(typeof target === 'string' ? { connectionString: target } : target),
    connectionTimeoutMillis: 10_000,
  });
  // A lost connection also fails the query in hand, which is where it is reported.
  client.on('error', () => undefined);
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
