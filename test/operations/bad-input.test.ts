import {
  fillPath,
  MAX_BODY_BYTES,
  MAX_PHOTO_BYTES,
  MAX_SIGNATURE_BYTES,
} from '@landau/contract';
import { allRoutes } from '@landau/contract/platform';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { send } from '../../dev/api-caller';
import { useBackend } from '../support/test-backend';
import {
  createRequestFixtures,
  type RequestFixtures,
} from './support/valid-requests';

const backend = useBackend();
let fixtures: RequestFixtures;
beforeAll(async () => {
  fixtures = await createRequestFixtures(backend);
});

const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };

const listRoutesWith = (...parts: string[]) =>
  Object.keys(allRoutes).filter(name =>
    parts.some(part => allRoutes[name][part]),
  );

const getToken = (routeName: string) =>
  fixtures.bearerTokens[allRoutes[routeName].access];

const parseResponse = async (response: Response) => ({
  status: response.status,
  ...((await response.json()) as object),
});

const sendRequest = (routeName: string, request: object) =>
  send(backend.url, allRoutes[routeName], request, getToken(routeName)).then(
    parseResponse,
  );

function sendRawBody(routeName: string, body, headers = {}) {
  const route = allRoutes[routeName];
  return fetch(
    backend.url + fillPath(route, fixtures.requests[routeName].params),
    {
      method: route.method.toUpperCase(),
      headers: { Authorization: `Bearer ${getToken(routeName)}`, ...headers },
      body,
    },
  ).then(parseResponse);
}

const listInvalidUrlValues = (valid: unknown) => [
  `${valid}\0x`,
  '!'.repeat(3000),
];

function listInvalidJsonValues(valid: unknown) {
  switch (typeof valid) {
    case 'string':
      return [
        7,
        { $ne: '' },
        [valid],
        `${valid}\ud800`,
        ...listInvalidUrlValues(valid),
      ];
    case 'number':
      return ['seven', true, [1], 1e308, -1e308, 2 ** 31];
    case 'boolean':
      return ['false', 0, {}];
    default:
      return ['text', 7, true];
  }
}

/** Yields copies of `input` that each have one invalid field, at any depth. */
function* generateMutations(input: object, listInvalidValues) {
  for (const [key, value] of Object.entries(input)) {
    const replaceValue = replacement =>
      Object.assign(structuredClone(input), { [key]: replacement });
    for (const invalidValue of listInvalidValues(value))
      yield { fieldPath: key, mutated: replaceValue(invalidValue) };
    if (typeof value !== 'object') continue;
    for (const { fieldPath, mutated } of generateMutations(
      value,
      listInvalidValues,
    ))
      yield {
        fieldPath: `${key}.${fieldPath}`,
        mutated: replaceValue(mutated),
      };
  }
}

function getExpectedResponse(fieldPath: string) {
  if (!fieldPath.startsWith('positions.'))
    return {
      status: 400,
      code: 'invalid',
      fields: { [fieldPath]: expect.any(String) },
    };
  // An invalid position is skipped, but an invalid speed or heading is only dropped.
  return { status: 200, skipped: /speed|heading/.test(fieldPath) ? 0 : 1 };
}

test.each(listRoutesWith('params', 'query', 'body'))(
  '%s names any field with a wrong type, a NUL byte or a huge value',
  async routeName => {
    const request = fixtures.requests[routeName];
    expect.hasAssertions();
    for (const part of Object.keys(request)) {
      const listInvalidValues =
        part === 'body' ? listInvalidJsonValues : listInvalidUrlValues;
      for (const { fieldPath, mutated } of generateMutations(
        request[part],
        listInvalidValues,
      )) {
        const response = await sendRequest(routeName, {
          ...request,
          [part]: mutated,
        });
        expect(response).toMatchObject(getExpectedResponse(fieldPath));
      }
    }
  },
);

describe.each(listRoutesWith('body'))('%s', routeName => {
  test('returns 400 with the cause for a malformed body', async () => {
    const [field] = Object.keys(fixtures.requests[routeName].body);
    const nestedJson = '{"a":'.repeat(10_000) + '1' + '}'.repeat(10_000);
    const cases = [
      { body: '{"truncated', cause: 'not a JSON object' },
      { body: 'null', cause: 'not a JSON object' },
      {
        body: '['.repeat(30_000) + ']'.repeat(30_000),
        cause: 'expected object',
      },
      { body: `{"${field}":${nestedJson}}`, cause: `${field}: ` },
      { body: `{"${field}":1e999}`, cause: `${field}: ` },
      {
        body: Buffer.from(`{"${field}":"Müller"}`, 'latin1'),
        cause: 'not in UTF-8',
      },
      { body: '{}', headers: GZIP_HEADERS, cause: 'Unreadable request' },
    ];
    for (const { body, headers, cause } of cases) {
      expect(await sendRawBody(routeName, body, headers)).toMatchObject({
        status: 400,
        message: expect.stringContaining(cause),
      });
    }
  });

  test('returns 413 for an oversized body, compressed or not', async () => {
    const maxBytes = allRoutes[routeName].maxBodyBytes ?? MAX_BODY_BYTES;
    const body = Buffer.alloc(maxBytes + 1, ' ');
    const expected = {
      status: 413,
      message: expect.stringContaining('The body is larger than'),
    };
    expect(await sendRawBody(routeName, body)).toMatchObject(expected);
    expect(
      await sendRawBody(routeName, gzipSync(body), GZIP_HEADERS),
    ).toMatchObject(expected);
  });
});

const uploadPhoto = (image: Buffer) =>
  sendRequest('savePhoto', { body: { imageBase64: image.toString('base64') } });

function uploadSignature(image: Buffer) {
  const { params, body } = fixtures.requests.logStage;
  const signature = {
    ...body.signature,
    imageBase64: image.toString('base64'),
  };
  return sendRequest('logStage', { params, body: { ...body, signature } });
}

/** A small JPEG whose header declares 32,639 × 32,639 pixels. */
async function createOversizedJpeg() {
  const jpeg = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'black' },
  })
    .jpeg()
    .toBuffer();
  const dimensionsOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  return jpeg.fill(0x7f, dimensionsOffset, dimensionsOffset + 4);
}

const SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><path d="M0 0h9v9z"/></svg>';

describe.each([
  ['photo', MAX_PHOTO_BYTES, uploadPhoto],
  ['signature', MAX_SIGNATURE_BYTES, uploadSignature],
])('a %s upload', (_, maxBytes, uploadImage) => {
  test('returns 413 with the limit for one byte over it', async () => {
    expect(await uploadImage(Buffer.alloc(maxBytes + 1))).toMatchObject({
      status: 413,
      message: `The image is larger than ${maxBytes / 2 ** 20} MB`,
    });
  });

  test.each([
    ['plain text', () => Buffer.from('plain text')],
    ['an SVG', () => Buffer.from(SVG)],
    ['too many pixels', createOversizedJpeg],
  ])('returns 400 for %s', async (_name, createImage) => {
    expect(await uploadImage(await createImage())).toMatchObject({
      status: 400,
      message: expect.stringContaining(
        'PNG, JPEG or WebP image of at most 50 megapixels',
      ),
    });
  });
});

test.each([
  ['/no-such-route', 404, 'not_found'],
  ['/trips/%E0%A4%A', 400, 'invalid'],
  ['/sync?wait=-1', 400, 'invalid'],
  ['/sync?cursor=a&cursor=b', 400, 'invalid'],
])('GET %s returns %i with code %s', async (path, status, code) => {
  const headers = { Authorization: `Bearer ${fixtures.bearerTokens.driver}` };
  const response = await fetch(backend.url + path, { headers });
  expect(await parseResponse(response)).toMatchObject({ status, code });
});
