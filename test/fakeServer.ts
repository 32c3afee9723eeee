import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Method, RequestBody, ResponseBody } from '@/data/api/client';
import type { paths, Problem } from '@/data/api/schema';
import { AUTHENTICATION, buildHome, buildTransaction, SAVED_CARD } from './records';

type Route = `${Method} ${keyof paths}`;
type Request = InternalAxiosRequestConfig;
type Handler = (request: Request) => { status: number; data: unknown };

/** An in-memory server with the API's routes. It returns seeded data and has no business rules. */
export class FakeServer {
  private handlers = new Map<Route, Handler>();
  private requests: Request[] = [];
  /** Delays every response. A delay beyond the client's timeout times the request out. */
  delayMs = 0;

  constructor() {
    this.setResponse('post', '/v1/sessions', () => AUTHENTICATION);
    this.setResponse('get', '/v1/home', () => buildHome());
    this.setResponse('get', '/v1/cards', () => [SAVED_CARD]);
    this.setResponse('post', '/v1/quotes', ({ amountFils = 5000, targetMsisdn = '790000101' }) => ({
      type: 'recharge',
      subscriptionId: 'subscription-1',
      targetMsisdn,
      amountFils,
      feeFils: 0,
      totalFils: amountFils,
    }));
    this.setResponse('post', '/v1/transactions', () => buildTransaction());
    this.setResponse('get', '/v1/idempotency-keys/{id}', () => buildTransaction());
  }

  setResponse<Path extends keyof paths, Verb extends Method>(
    method: Verb,
    path: Path,
    buildBody: (
      body: RequestBody<paths[Path][Verb]>,
      request: Request,
    ) => ResponseBody<paths[Path][Verb]>,
  ) {
    this.handlers.set(`${method} ${path}`, request => ({
      status: 200,
      data: buildBody(parseBody(request), request),
    }));
  }

  setRefusal(method: Method, path: keyof paths, problem: Partial<Problem>) {
    const data: Problem = {
      type: 'about:blank',
      title: '',
      status: 422,
      code: 'refused',
      detail: '',
      ...problem,
    };
    this.handlers.set(`${method} ${path}`, () => ({ status: data.status, data }));
  }

  setNetworkFailure(method: Method, path: keyof paths) {
    this.handlers.set(`${method} ${path}`, request => {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    });
  }

  listRequests(method: Method, path: keyof paths) {
    return this.requests
      .filter(request => matchesRoute(request, `${method} ${path}`))
      .map(request => ({
        body: parseBody(request),
        headers: request.headers,
        query: request.params,
      }));
  }

  /** The axios adapter. Axios leaves the timeout and the status check to its adapter. */
  handleRequest = async (request: Request): Promise<AxiosResponse> => {
    this.requests.push(request);
    const timeoutMs = request.timeout || Infinity;
    if (this.delayMs > 0)
      await new Promise(resolve => setTimeout(resolve, Math.min(this.delayMs, timeoutMs)));
    if (this.delayMs > timeoutMs) throw new AxiosError('Timeout', AxiosError.ECONNABORTED, request);

    const handler = [...this.handlers].find(([route]) => matchesRoute(request, route))?.[1];
    const result = handler?.(request) ?? {
      status: 404,
      data: { status: 404, code: 'not_found', detail: 'Not found' },
    };
    const response = { ...result, statusText: '', headers: {}, config: request };
    if (response.status >= 400)
      throw new AxiosError('Refused', undefined, request, undefined, response);
    return response;
  };
}

function matchesRoute(request: Request, route: Route): boolean {
  return new RegExp(`^${route.replace('{id}', '[^/]+')}$`).test(`${request.method} ${request.url}`);
}

function parseBody(request: Request) {
  return request.data && JSON.parse(request.data);
}
