// An in-memory HTTP server behind axios. A test declares the routes that it needs.
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Error as ErrorBody, ErrorCode } from '../../api/generated';

export const FAKE_SERVER_URL = 'https://ensigo.test';

export interface FakeRequest<Body = unknown> {
  method: string;
  path: string;
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: Body;
  token: string | undefined;
}

type Handler<Body> = (request: FakeRequest<Body>) => unknown;

class FailureResponse {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {}
}

/** A response with an error status. */
export function failWith(status: number, code: ErrorCode, details: Partial<ErrorBody> = {}): object {
  return new FailureResponse(status, { code, message: code, ...details });
}

/** A request whose response never arrives, as after a timeout. */
export const NO_RESPONSE = Object.freeze({});

function matchRoute(route: string, { method, path }: FakeRequest) {
  return new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${path}`);
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: config.method?.toUpperCase() ?? 'GET',
    path: config.url?.replace(FAKE_SERVER_URL, '') ?? '',
    params: {},
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

class FakeApi {
  /** While false, no request reaches a route. */
  isReachable = true;
  private routes: { route: string; handler: Handler<never> }[] = [];
  private requests: FakeRequest[] = [];

  /** Answers `route`, such as "GET /courses/:id", with a body or a handler's result. The latest route wins. */
  on<Body = unknown>(route: string, response: Handler<Body> | object | undefined): void {
    const handler = typeof response === 'function' ? (response as Handler<Body>) : () => response;
    this.routes.unshift({ route, handler });
  }

  /** Returns the requests to `route` that reached the server, oldest first. */
  getRequests<Body = unknown>(route: string): FakeRequest<Body>[] {
    return this.requests.filter((request) => matchRoute(route, request)) as FakeRequest<Body>[];
  }

  reset(): void {
    this.isReachable = true;
    this.routes = [];
    this.requests = [];
    this.on('GET /healthz', {});
    this.on('GET /config', { minimumAppVersion: '1.0.0' });
  }

  async respond(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const result = this.isReachable ? await this.handleRequest(parseRequest(config)) : NO_RESPONSE;
    if (result === NO_RESPONSE) throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);

    const response = { config, headers: {}, statusText: '' };
    if (result instanceof FailureResponse) {
      const failure = { ...response, status: result.status, data: result.body };
      if (config.validateStatus?.(result.status) ?? true) return failure;
      throw new AxiosError(result.body.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, failure);
    }
    return { ...response, status: 200, data: JSON.stringify(result) };
  }

  private handleRequest(request: FakeRequest): unknown {
    this.requests.push(request);
    for (const { route, handler } of this.routes) {
      const match = matchRoute(route, request);
      if (!match) continue;
      request.params = { ...match.groups };
      return handler(request as FakeRequest<never>);
    }
    return failWith(404, 'not_found', { message: `no fake route for ${request.method} ${request.path}` });
  }
}

export const fakeApi = new FakeApi();
