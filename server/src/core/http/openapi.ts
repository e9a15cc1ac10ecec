import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
} from '@asteasolutions/zod-to-openapi';
import { errorBody, uploadReceipt, type Route } from '@landau/contract';
import { allRoutes } from '@landau/contract/platform';
import type * as z from 'zod';
import { version } from '../../../package.json';

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

export function describeApi(servedRoutes: Route[]): object {
  const registry = new OpenAPIRegistry();
  const bearers = {
    driver: 'An access token',
    platform: "The company's API key",
  };
  for (const [name, description] of Object.entries(bearers)) {
    registry.registerComponent('securitySchemes', name, {
      type: 'http',
      scheme: 'bearer',
      description,
    });
  }
  const operationIds = new Map<Route, string>(
    Object.entries(allRoutes).map(([name, route]) => [route, name]),
  );
  for (const route of servedRoutes) {
    const content = route.replyType
      ? { [route.replyType]: { schema: {} } }
      : json(route.reply);
    registry.registerPath({
      method: route.method,
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      operationId: operationIds.get(route),
      summary: route.summary,
      tags: [route.access],
      security: route.access === 'public' ? [] : [{ [route.access]: [] }],
      request: {
        params: route.params,
        query: route.query,
        body: route.body && {
          required: !route.body.safeParse({}).success,
          content: json(route.body),
        },
      },
      responses: {
        200: { description: 'Done', content },
        ...(route.reply === uploadReceipt && {
          202: { description: 'Kept as evidence only', content },
        }),
        default: { description: 'Refused', content: json(errorBody) },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Landau', version },
  });
}
