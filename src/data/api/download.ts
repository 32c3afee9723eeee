import { httpClient } from './client';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Downloads a file from the API. The token travels in the header, and signing out aborts it. */
export async function downloadBytes(path: string, query?: object) {
  const response = await httpClient.get<ArrayBuffer>(path, {
    params: query,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    transformResponse(body: ArrayBuffer, headers) {
      const isProblem = headers.has('Content-Type', /^application\/problem\+json/);
      return isProblem ? JSON.parse(new TextDecoder().decode(body)) : body;
    },
  });
  return new Uint8Array(response.data);
}
