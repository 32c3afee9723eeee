import NetInfo from '@react-native-community/netinfo';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { getLanguage } from '@/i18n';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

interface Credentials {
  token: string;
  onRevoked: () => void;
}

let credentials: Credentials | null = null;
let sessionRequests = new AbortController();

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

httpClient.interceptors.request.use(config => {
  config.headers.set('Accept-Language', getLanguage());
  if (credentials) {
    config.headers.setAuthorization(`Bearer ${credentials.token}`);
    config.signal = sessionRequests.signal;
  }
  return config;
});

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401) credentials?.onRevoked();
  if (isAxiosError(error) && !error.response && !isCancel(error)) void NetInfo.refresh();
  throw error;
});

export function setApiUrl(apiUrl: string) {
  httpClient.defaults.baseURL = apiUrl;
}

export function buildApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

/** Also aborts the previous session's requests, so that their responses are dropped. */
export function setCredentials(nextCredentials: Credentials | null) {
  sessionRequests.abort();
  sessionRequests = new AbortController();
  credentials = nextCredentials;
}

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Body> = { content: { 'application/json': Body } };

export type RequestBody<Operation> = Operation extends { requestBody: Json<infer Body> }
  ? Body
  : never;

export type ResponseBody<Operation> = Operation extends { responses: { 200: Json<infer Body> } }
  ? Body
  : Operation extends { responses: { 201: Json<infer Body> } }
    ? Body
    : void;

interface RequestOptions<Operation> extends Pick<AxiosRequestConfig, 'headers'> {
  /** Replaces `{id}` in the path. */
  id?: string;
  query?: Operation extends { parameters: { query?: infer Query } } ? Query : never;
  body?: RequestBody<Operation>;
}

/** Calls a JSON operation. The OpenAPI document types its path, query, body and response. */
export async function callApi<Path extends keyof paths, Verb extends Method>(
  method: Verb,
  path: Path,
  { id = '', query, body, headers }: RequestOptions<paths[Path][Verb]> = {},
): Promise<ResponseBody<paths[Path][Verb]>> {
  const url = path.replace('{id}', encodeURIComponent(id));
  const response = await httpClient.request({ method, url, params: query, data: body, headers });
  return response.data;
}
