import { readFileSync } from 'node:fs';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

import { OPENAPI_PATH } from '../../src/paths';

const document = parse(readFileSync(OPENAPI_PATH, 'utf8'));
const ajv = addFormats(new Ajv({ strict: false })).addSchema(document, 'openapi');

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, { parameters, ...operations }]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    pathPattern: new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}(\\?|$)`),
  })),
);

function getResponsePointer(method, url, status) {
  if (status >= 400) return '/components/responses/Error';
  const operation = OPERATIONS.find(
    (candidate) => candidate.method === method && candidate.pathPattern.test(url),
  );
  if (!operation?.responses[status]) throw new Error(`openapi.yaml has no ${status} for ${method} ${url}`);
  return `/paths/${encodeURIComponent(operation.path.replaceAll('/', '~1'))}/${method}/responses/${status}`;
}

export function assertResponseMatchesContract(method, url, { status, body }) {
  const pointer = getResponsePointer(method, url, status);
  if (status === 204) return;
  const validateBody = ajv.getSchema(`openapi#${pointer}/content/application~1json/schema`);
  if (!validateBody(body)) {
    throw new Error(
      `${status} of ${method} ${url} violates openapi.yaml: ${ajv.errorsText(validateBody.errors)}`,
    );
  }
}
