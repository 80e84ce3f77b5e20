import fc from 'fast-check';
import { expect } from 'vitest';

import { addStaff } from '../support/apiClient';
import { it } from '../support/fixtures';
import { OPERATIONS } from '../support/openapi';
import { REQUEST_BUILDERS } from '../support/operationRequests';

const RUNS_PER_MUTATION = 2;
/** A query value, or a path segment with a digit: an id, a period or a month. */
const PARAMETER_PATTERN = /(?<==)[^&]+|(?<=\/)[^/?]*\d[^/?]*/g;
const JSON_HEADERS = { 'Content-Type': 'application/json' };

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'text \0 text',
  'text \ud800 text',
  "'; --",
  'x'.repeat(5_000),
  'constructor',
  '2026-02-31',
  '0000-01-01',
  '9999-12-31',
];
// As JSON text, because JSON.stringify cannot write all of them.
const EDGE_NUMBERS = ['0', '-0', '-1', '0.0001', '1e-300', '1e21', '1e308', '1e999', '9007199254740993'];
const EDGE_STRUCTURES = [
  'null',
  'true',
  '[]',
  '[null]',
  '[[]]',
  '{}',
  '{"constructor":1}',
  '{"__proto__":{"role":"owner"}}',
  '{"toString":null}',
  '{"quarry":null}',
  '{"daily":1e999}',
  '['.repeat(20_000) + ']'.repeat(20_000),
];
const EDGE_PARAMETERS = [
  '%00',
  '%',
  '%ff',
  '%20',
  '-1',
  '1.5',
  '1e999',
  '9'.repeat(16),
  '9'.repeat(30),
  'null',
  '0000-01',
  '2026-13',
  '2026-02-31',
  '0000-01-01',
  '9999-12-31',
  'quarry_2026-00',
  'a&a[b]=c',
];

const stringJson = fc
  .oneof(fc.constantFrom(...EDGE_STRINGS), fc.string({ unit: 'binary' }))
  .map((text) => JSON.stringify(text));
const numberJson = fc.constantFrom(...EDGE_NUMBERS);
const anyJson = fc.oneof(
  stringJson,
  numberJson,
  fc.constantFrom(...EDGE_STRUCTURES),
  fc.json({ maxDepth: 2 }),
);
const parameterText = fc.oneof(
  fc.constantFrom(...EDGE_PARAMETERS),
  fc.string({ minLength: 1 }).map(encodeURIComponent),
);

/** A value of the field's own type passes the OpenAPI validator, and so reaches the domain and SQL. */
function getFieldJson(validValue) {
  return fc.oneof({ string: stringJson, number: numberJson }[typeof validValue] ?? anyJson, anyJson);
}

/** Each mutation is one fault in an otherwise valid request. */
function getMutations({ path, body }) {
  const parameters = [...path.matchAll(PARAMETER_PATTERN)];
  const fieldMutations = Object.entries(body ?? {}).map(([field, value]) =>
    fc.record({ field: fc.constant(field), json: getFieldJson(value) }),
  );
  const parameterMutations = parameters.map((_, parameterIndex) =>
    fc.record({ parameterIndex: fc.constant(parameterIndex), text: parameterText }),
  );
  return [
    ...fieldMutations,
    ...parameterMutations,
    fc.record({
      field: fc.constantFrom('constructor', '__proto__', 'businessId', 'version', 'effectiveFrom'),
      json: anyJson,
    }),
    fc.record({ bodyText: fc.oneof(anyJson, fc.string()) }),
    fc.record({
      headers: fc.constantFrom(
        { 'Content-Type': 'text/plain' },
        { 'Content-Type': 'application/json; charset=unknown' },
        { 'Content-Type': 'multipart/form-data' },
        { 'Content-Type': ';' },
        { 'Content-Encoding': 'gzip' },
        { 'Idempotency-Key': 'k'.repeat(5_000) },
      ),
    }),
  ];
}

function applyMutation({ path, body = {} }, mutation) {
  const members = Object.entries(body).map(([field, value]) => `"${field}":${JSON.stringify(value)}`);
  // Of two members with one name, JSON.parse keeps the last.
  if (mutation.field) members.push(`"${mutation.field}":${mutation.json}`);

  let parameterIndex = -1;
  return {
    path: path.replace(PARAMETER_PATTERN, (text) =>
      (parameterIndex += 1) === mutation.parameterIndex ? mutation.text : text,
    ),
    bodyText: mutation.bodyText ?? `{${members.join(',')}}`,
    headers: { ...JSON_HEADERS, ...mutation.headers },
  };
}

it.for(OPERATIONS)(
  '$operationId never answers 500 and stores nothing that it refuses',
  async ({ operationId, method }, { database, owner, books }) => {
    const buildRequest = REQUEST_BUILDERS[operationId];
    const mutations = getMutations(await buildRequest({ owner, books, caller: owner }));

    const property = fc.asyncProperty(fc.oneof(...mutations), async (mutation) => {
      // An accepted password change revokes the caller's token.
      const caller = operationId === 'changePassword' ? await addStaff(owner, {}) : owner;
      const { path, bodyText, headers } = applyMutation(
        await buildRequest({ owner, books, caller }),
        mutation,
      );
      const checksums = await database.getChecksums();

      const { status } = await caller.send(method, path, bodyText, headers);

      expect(status).toBeLessThan(500);
      if (status >= 400) expect(await database.getChecksums()).toEqual(checksums);
    });

    await fc.assert(property, {
      seed: 20_260_415 + OPERATIONS.findIndex((operation) => operation.operationId === operationId),
      numRuns: mutations.length * RUNS_PER_MUTATION,
      endOnFailure: true,
    });
  },
);
