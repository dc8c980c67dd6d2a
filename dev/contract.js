import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

const JSON_TYPE = 'application/json';

/** Ajv accepts OpenAPI 3.0's `nullable` only beside `type`. */
function convertNullable(key, value) {
  return value?.nullable && value.allOf ? { anyOf: [...value.allOf, { type: 'null' }] } : value;
}

const source = readFileSync(path.join(__dirname, '../server/api/openapi.yaml'), 'utf8');
export const openApi = parse(source, convertNullable);

const ajv = addFormats(new Ajv({ allErrors: true, strict: false }));

function createOperation(pathTemplate, method, { operationId, requestBody, responses, security }) {
  const [status, response] = Object.entries(responses).find(([key]) => key !== 'default');
  return {
    operationId,
    method: method.toUpperCase(),
    pathTemplate,
    pathPattern: new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    requiresSession: security === undefined,
    status: Number(status),
    requestSchema: requestBody?.content[JSON_TYPE]?.schema,
    responseSchema: response.content?.[JSON_TYPE]?.schema,
  };
}

/** The operations of openapi.yaml in file order, which is also the order of route matching. */
export const operations = Object.entries(openApi.paths).flatMap(([pathTemplate, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) =>
    createOperation(pathTemplate, method, operation),
  ),
);

ajv.addSchema({ components: openApi.components }, 'openapi');

/** Returns how `value` violates the referenced schema, or null if it is valid. */
export function findSchemaViolation({ $ref }, value) {
  return ajv.validate(`openapi${$ref}`, value)
    ? null
    : ajv.errors
        .map((error) => `${error.instancePath} ${error.message} ${JSON.stringify(error.params)}`)
        .join('; ');
}
