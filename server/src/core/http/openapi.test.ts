import { routes, type Route } from '@landau/contract';
import { allRoutes } from '@landau/contract/platform';
import * as z from 'zod';
import { send } from '../../../../dev/api-caller';
import { createRequestFixtures } from '../../../../test/operations/support/valid-requests';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();
let document;
beforeAll(async () => {
  document = await (await fetch(`${backend.url}/openapi.json`)).json();
});

const getOperation = (route: Route) =>
  document.paths[route.path.replace(':id', '{id}')][route.method];

const getJsonSchema = message => message?.content['application/json']?.schema;

function listRequiredFields(schema?: z.ZodType) {
  const issues = schema?.safeParse({}).error?.issues ?? [];
  return [...new Set(issues.map(issue => issue.path[0]))].sort();
}

/** Validates `value` with only the published document, as a generated client does. */
function listValidationIssues(value, jsonSchema) {
  const schemaText = JSON.stringify({
    ...jsonSchema,
    $defs: document.components.schemas,
  });
  const schema = z.fromJSONSchema(
    JSON.parse(schemaText.replaceAll('#/components/schemas/', '#/$defs/')),
  );
  return schema.safeParse(value).error?.issues ?? [];
}

test('the document declares OpenAPI 3.1 and the API version', () => {
  expect(document).toMatchObject({
    openapi: '3.1.0',
    info: { title: 'Landau', version: expect.any(String) },
  });
});

test('the document defines both security schemes', () => {
  expect(Object.keys(document.components.securitySchemes)).toEqual([
    'driver',
    'platform',
  ]);
});

test('the document has one operation for each route', () => {
  const operationIds = Object.values(document.paths)
    .flatMap(path => Object.values(path!))
    .map(operation => operation.operationId);
  expect(operationIds.sort()).toEqual(Object.keys(allRoutes).sort());
});

test('every $ref resolves', () => {
  const references = [
    ...JSON.stringify(document).matchAll(/"\$ref":"([^"]*)"/g),
  ].map(match => match[1]);
  const definitions = Object.keys(document.components.schemas).map(
    name => `#/components/schemas/${name}`,
  );
  expect(definitions).toEqual(expect.arrayContaining(references));
});

describe.each(Object.entries<Route>(allRoutes))('%s', (_, route) => {
  test('declares its security scheme', () => {
    expect(getOperation(route).security).toEqual(
      route.access === 'public' ? [] : [{ [route.access]: [] }],
    );
  });

  test('marks as required exactly the fields that the server requires', () => {
    const { parameters = [], requestBody } = getOperation(route);
    const listRequiredParameters = location =>
      parameters
        .filter(parameter => parameter.in === location && parameter.required)
        .map(parameter => parameter.name)
        .sort();
    const requiredBodyFields = listRequiredFields(route.body);
    expect(listRequiredParameters('path')).toEqual(
      route.path.includes(':id') ? ['id'] : [],
    );
    expect(listRequiredParameters('query')).toEqual(
      listRequiredFields(route.query),
    );
    expect(getJsonSchema(requestBody)?.required?.toSorted() ?? []).toEqual(
      requiredBodyFields,
    );
    expect(requestBody?.required ?? false).toBe(requiredBodyFields.length > 0);
  });
});

test('an upload route documents its 202 response', () => {
  expect(Object.keys(getOperation(routes.logStage).responses)).toEqual([
    '200',
    '202',
    'default',
  ]);
});

test('real requests and responses match the published schemas', async () => {
  const { requests, bearerTokens } = await createRequestFixtures(backend);
  for (const [name, request] of Object.entries(requests)) {
    const route = allRoutes[name];
    if (route.replyType) continue;
    const { requestBody, responses } = getOperation(route);
    const response = await send(
      backend.url,
      route,
      request,
      bearerTokens[route.access],
    );
    const responseSchema = getJsonSchema(
      responses[response.status] ?? responses.default,
    );
    const issues = [
      ...(requestBody
        ? listValidationIssues(request.body, getJsonSchema(requestBody))
        : []),
      ...listValidationIssues(await response.json(), responseSchema),
    ];
    expect({ name, issues }).toEqual({ name, issues: [] });
  }
});
