import {
  describeInvalid,
  DONE,
  MAX_BODY_BYTES,
  type Route,
  type RouteReply,
  type RouteRequest,
} from '@landau/contract';
import express, { type Request, type RequestHandler } from 'express';
import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import type * as z from 'zod';
import { ApiError } from './api-error';

export interface Endpoint {
  route: Route;
  handler: RequestHandler;
}

/** A reply sent as 202: stored, but not acted on. */
export class Kept<Reply> {
  constructor(readonly reply: Reply) {}
}

export type Handler<R extends Route, Caller> = (
  request: RouteRequest<R>,
  caller: Caller,
) => Promise<RouteReply<R> | Kept<RouteReply<R>>>;

function clean(schema: z.ZodType, sent: unknown): unknown {
  const read = schema.safeParse(sent ?? {});
  if (read.success) return read.data;
  const { message, fields } = describeInvalid(read.error);
  throw new ApiError('invalid', message, fields);
}

/** Serves one route of the contract. The caller is known before any body is read. */
export function endpoint<R extends Route, Caller>(
  route: R,
  identify: (request: Request) => Caller | Promise<Caller>,
  handle: Handler<R, Caller>,
): Endpoint {
  const readJson = promisify(
    express.json({
      limit: route.maxBodyBytes ?? MAX_BODY_BYTES,
      type: () => true,
      verify(_request, _response, bytes, charset) {
        // Decoding would quietly put U+FFFD in place of each accented letter.
        if (charset === 'utf-8' && !isUtf8(bytes))
          throw new ApiError('invalid', 'The body is not in UTF-8');
      },
    }),
  );
  const contentType = route.replyType ?? 'application/json; charset=utf-8';

  const handler: RequestHandler = async (request, response) => {
    const caller = await identify(request);
    if (route.body) await readJson(request, response);
    const cleaned = {
      params: route.params && clean(route.params, request.params),
      query: route.query && clean(route.query, request.query),
      body: route.body && clean(route.body, request.body),
    };
    const result = await handle(cleaned as RouteRequest<R>, caller);
    const [status, reply] =
      result instanceof Kept ? [202, result.reply] : [200, result];
    response.status(status).setHeader('Content-Type', contentType);
    response.end(route.replyType ? reply : JSON.stringify(reply));
  };
  return { route, handler };
}

export const whenDone = (work: Promise<unknown>): Promise<typeof DONE> =>
  work.then(() => DONE);
