import { z } from 'zod';

import {
  download,
  hasBody,
  nothing,
  operationNames,
  operations,
  pathFields,
  type Operation,
  type OperationName,
} from '@sprout/core';

import { inputJsonSchema } from './request-input';

const BINARY = { type: 'string', contentMediaType: 'application/octet-stream' };
const json = (schema: object): object => ({ 'application/json': { schema } });

function successOf({ method, output }: Operation): object {
  if (output === nothing) return { 204: { description: 'Done' } };
  const content =
    output === download
      ? { '*/*': { schema: BINARY } }
      : json(z.toJSONSchema(output, { io: 'input' }));
  const unchanged = { 304: { description: 'The ETag in If-None-Match still holds' } };
  return { 200: { description: 'Done', content }, ...(method === 'GET' && unchanged) };
}

function describe(name: OperationName, operation: Operation): object {
  const { properties = {}, required = [] } = inputJsonSchema(operation);
  const inPath = pathFields(operation);
  const inBody = (field: string): boolean =>
    operation.uploadBytes ? field === 'file' : hasBody(operation) && !inPath.includes(field);
  const fields = Object.entries(properties);
  const body = {
    type: 'object',
    properties: Object.fromEntries(fields.filter(([field]) => inBody(field))),
    required: required.filter(inBody),
  };
  const headers = operation.public
    ? []
    : ['Role', ...(operation.method === 'GET' ? [] : ['IdempotencyKey'])];
  return {
    operationId: name,
    summary: operation.summary,
    ...(operation.public && { security: [] }),
    parameters: [
      ...fields
        .filter(([field]) => !inBody(field))
        .map(([field, schema]) => ({
          name: field,
          in: inPath.includes(field) ? 'path' : 'query',
          required: required.includes(field),
          schema,
        })),
      ...headers.map(header => ({ $ref: `#/components/parameters/${header}` })),
    ],
    ...(Object.keys(body.properties).length > 0 && {
      requestBody: {
        content: operation.uploadBytes
          ? { 'multipart/form-data': { schema: { ...body, properties: { file: BINARY } } } }
          : json(body),
      },
    }),
    responses: { ...successOf(operation), default: { $ref: '#/components/responses/Refusal' } },
  };
}

export function openApiDocument(version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const name of operationNames) {
    const operation: Operation = operations[name];
    (paths[operation.path.replace(/:(\w+)/g, '{$1}')] ??= {})[operation.method.toLowerCase()] =
      describe(name, operation);
  }
  const text = { type: 'string' };
  return {
    openapi: '3.1.0',
    info: { title: 'Sprout', version },
    security: [{ token: [] }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      parameters: {
        Role: {
          name: 'X-Role',
          in: 'header',
          description: 'Narrows the request to one of the caller’s roles',
          schema: text,
        },
        IdempotencyKey: {
          name: 'Idempotency-Key',
          in: 'header',
          description: 'Makes a repeat within 30 days change nothing',
          schema: text,
        },
      },
      responses: {
        Refusal: {
          description: 'An error',
          content: json({
            type: 'object',
            properties: { code: text, message: text, details: { type: 'object' } },
            required: ['code', 'message'],
          }),
        },
      },
    },
  };
}
