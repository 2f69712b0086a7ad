import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { createRecords } from '../support/server/routeRecords';
import { ROUTE_TABLE } from '../support/server/routeTable';
import { setUpTestServer } from '../support/server/setUpTestServer';

const server = setUpTestServer();
let sharedRecords;

beforeAll(async () => {
  sharedRecords = await createRecords(server);
});

const RUNS_PER_ROUTE = Number(process.env.PROPERTY_RUNS ?? 30);

const BOUNDARY_VALUES = [
  ...[null, true, [], {}, [[]], [null], { toString: 1 }],
  ...[-1, 0, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...[
    '',
    ' ',
    '\u0000',
    '\ud800',
    "'; --",
    '__proto__',
    'constructor',
    'x'.repeat(5000),
    '9'.repeat(30),
  ],
  ...['0000-01-01', '2025-02-30', '9999-12-31', '24:00', '00000000-0000-0000-0000-000000000000'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2025-01-01T00:00:00+23:59'],
];
const valueArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...BOUNDARY_VALUES), weight: 3 },
  fc.jsonValue({ maxDepth: 2 }),
);

function listValuePaths(value, path) {
  const childPaths =
    typeof value === 'object' && value !== null
      ? Object.keys(value).flatMap((key) => listValuePaths(value[key], [...path, key]))
      : [];
  return [path, ...childPaths];
}

function listReplaceablePaths({ endpoint }, request) {
  const paramNames = endpoint.path.match(/(?<=:)\w+/g) ?? [];
  return [
    ...paramNames.map((name) => ['params', name]),
    ...['unknown', ...Object.keys(request.query)].map((name) => ['query', name]),
    ...(endpoint.method === 'get' ? [] : listValuePaths(request.body, ['body'])),
  ];
}

function replaceValue(request, path, value) {
  const copy = structuredClone(request);
  const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
  const urlText = (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
  parent[path.at(-1)] = path[0] === 'body' ? value : urlText;
  return copy;
}

async function getStatus(route, { site }, request) {
  const client = route.access === 'controller' ? site.controllerClient : site.admin;
  const response = await client.send(route.endpoint, request);
  await response.arrayBuffer();
  return response.status;
}

test.each(ROUTE_TABLE)('$name never answers 500 when one value is replaced', async (route) => {
  const records = route.endpoint.method === 'get' ? sharedRecords : await createRecords(server);
  const request = { query: {}, ...route.buildRequest(records) };
  const paths = listReplaceablePaths(route, request);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...paths), valueArbitrary, async (path, value) => {
      expect(await getStatus(route, records, replaceValue(request, path, value))).toBeLessThan(500);
    }),
    { numRuns: paths.length > 2 ? RUNS_PER_ROUTE : 5 },
  );
});

test.each([
  ['an oversized body', JSON.stringify({ name: 'x'.repeat(5.1 * 1024 * 1024) }), 413],
  ['truncated JSON', '{"name": ', 400],
])('every route that takes a body refuses %s', async (_description, body, expectedStatus) => {
  for (const route of ROUTE_TABLE) {
    const request = route.buildRequest(sharedRecords);
    if (request.body === undefined) continue;
    expect(await getStatus(route, sharedRecords, { ...request, body }), route.name).toBe(
      expectedStatus,
    );
  }
});

test('no route answers 500 to deeply nested JSON', async () => {
  const body = '['.repeat(20_000) + ']'.repeat(20_000);
  for (const route of ROUTE_TABLE) {
    const request = route.buildRequest(sharedRecords);
    if (request.body === undefined) continue;
    expect(await getStatus(route, sharedRecords, { ...request, body }), route.name).toBeLessThan(
      500,
    );
  }
});
