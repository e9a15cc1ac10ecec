import {
  errorBody,
  fillPath,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@landau/contract';
import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import { NoAnswer, Refusal } from './api-failure';

const TIMEOUT_MS = 20_000;

export interface CallOptions {
  signal?: AbortSignal;
}

export interface Api {
  /** Rejects with a `Refusal` or with `NoAnswer`. */
  call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: CallOptions,
  ): Promise<RouteReply<R>>;
}

interface RequestParts {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

export class ApiClient implements Api {
  private readonly http: AxiosInstance;

  constructor(serverUrl: string, adapter?: AxiosAdapter) {
    this.http = axios.create({
      baseURL: serverUrl,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      adapter,
    });
    this.http.interceptors.response.use(null, () =>
      Promise.reject(new NoAnswer()),
    );
  }

  async call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    { signal, bearer }: CallOptions & { bearer?: string } = {},
  ): Promise<RouteReply<R>> {
    const { params, query, body } = input as RequestParts;
    const { status, data } = await this.http.request<unknown>({
      method: route.method,
      url: fillPath(route, params),
      params: query,
      data: body,
      headers: bearer ? { Authorization: `Bearer ${bearer}` } : {},
      responseType: route.replyType ? 'arraybuffer' : undefined,
      signal,
    });
    // A captive portal or a proxy answers too. Only a reply in our own shape counts.
    if (status < 300) {
      const reply = route.reply.safeParse(
        route.replyType ? new Uint8Array(data as ArrayBuffer) : data,
      );
      if (reply.success) return reply.data as RouteReply<R>;
    }
    const refusal = errorBody.safeParse(data).data;
    throw refusal && status >= 400
      ? new Refusal(status, refusal)
      : new NoAnswer();
  }
}
