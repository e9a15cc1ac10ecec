import {
  fillPath,
  type ErrorBody,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@landau/contract';

export type ApiCaller = <R extends Route>(
  route: R,
  input: RouteInput<R>,
) => Promise<RouteReply<R>>;

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** The bare exchange, for when the status or the headers matter. */
export function send(
  baseUrl: string,
  route: Route,
  input: unknown,
  bearer?: string,
): Promise<Response> {
  const { params, query = {}, body } = input as RequestParts;
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      value === undefined || value === null ? [] : [[name, String(value)]],
    ),
  );
  return fetch(`${baseUrl}${fillPath(route, params)}?${search}`, {
    method: route.method.toUpperCase(),
    headers: {
      'Content-Type': 'application/json',
      ...(bearer && { Authorization: `Bearer ${bearer}` }),
    },
    body: JSON.stringify(body),
  });
}

/** Calls the API as an outside program would. A refusal throws with its status, code and fields. */
export const apiCaller =
  (baseUrl: string, bearer?: string): ApiCaller =>
  async <R extends Route>(route: R, input: RouteInput<R>) => {
    const response = await send(baseUrl, route, input, bearer);
    if (!response.ok) {
      const refusal = (await response.json()) as ErrorBody;
      throw Object.assign(new Error(refusal.message), {
        status: response.status,
        ...refusal,
      });
    }
    const reply: unknown = route.replyType
      ? new Uint8Array(await response.arrayBuffer())
      : await response.json();
    route.reply.parse(reply);
    // Checked but not stripped, so that a field which should not be there stays in sight.
    return reply as RouteReply<R>;
  };
