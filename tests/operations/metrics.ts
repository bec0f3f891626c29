import { API_PATH } from '@bookstore/domain/hosting';

/** A server's metrics by series, as in `name{label="value"}`. */
export async function scrape(origin: string, token: string | undefined): Promise<Record<string, number>> {
  const response = await fetch(`${origin}${API_PATH}/metrics`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const samples = (await response.text()).matchAll(/^(\w.*) (\S+)$/gm);
  return Object.fromEntries([...samples].map(([, series, value]) => [series, Number(value)]));
}
