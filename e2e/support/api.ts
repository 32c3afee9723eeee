import type { Subscriber } from './control';
import { API_URL } from './urls';

/** Calls the app's API as the subscriber. Throws on a status other than 2xx. */
export async function callAppApi<Result>(
  { token }: Subscriber,
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(`${API_URL}/v1${path}`, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': crypto.randomUUID(),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text && JSON.parse(text);
}
