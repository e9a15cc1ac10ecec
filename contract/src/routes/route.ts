import type * as z from 'zod';

/** One call, as the server serves it, the app makes it and OpenAPI describes it. */
export interface Route {
  method: 'get' | 'post' | 'put' | 'patch';
  path: string;
  access: 'public' | 'driver' | 'platform';
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** For the few bodies that may pass the usual limit. */
  maxBodyBytes?: number;
  reply: z.ZodType;
  /** Set when the reply is an image's bytes and not JSON. */
  replyType?: 'image/png' | 'image/jpeg';
}

export const MAX_BODY_BYTES = 64 * 1024;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<R extends Route> = {
  [P in Part & keyof R]: z.input<R[P]>;
};

/** What a handler gets, once cleaned. */
export type RouteRequest<R extends Route> = {
  [P in Part & keyof R]: z.output<R[P]>;
};

export type RouteReply<R extends Route> = z.output<R['reply']>;

export const fillPath = (
  route: Route,
  params: Record<string, unknown> = {},
): string =>
  route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
