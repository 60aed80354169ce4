import { unescape } from 'node:querystring';

import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError, badField, hasBody, type FileData, type Operation } from '@sprout/core';

import { tooLarge } from '../uploads/file-input';

/** React Native sends a file's name percent-encoded, where a browser sends it as it is. */
function fileNameOf(sent: string): string {
  const decoded = unescape(sent);
  return encodeURIComponent(decoded) === sent && !/[\p{Cc}/\\]/u.test(decoded) ? decoded : sent;
}

export const inputJsonSchema = (operation: Operation): z.core.JSONSchema.JSONSchema =>
  z.toJSONSchema(operation.input, { io: 'input', unrepresentable: 'any' });

/** A query string holds only text, so its numbers and flags are read here. What is neither stays text, and is refused. */
function queryReader(
  operation: Operation
): (query: Record<string, unknown>) => Record<string, unknown> {
  const typed = Object.entries(inputJsonSchema(operation).properties ?? {})
    .filter(
      ([, schema]) =>
        typeof schema === 'object' && ['integer', 'number', 'boolean'].includes(String(schema.type))
    )
    .map(([field]) => field);
  return query => {
    for (const field of typed) {
      const text = query[field];
      if (typeof text === 'string' && /^(true|false|0|[1-9]\d*)$/.test(text))
        query[field] = JSON.parse(text);
    }
    return query;
  };
}

/** Makes the function that gathers an operation's flat input from a request's path, query or body. */
export function inputReader(operation: Operation): (request: FastifyRequest) => unknown {
  let readQuery: ReturnType<typeof queryReader> | undefined;
  return request => {
    const { body = {}, query, params } = request;
    if (!hasBody(operation)) {
      readQuery ??= queryReader(operation);
      return { ...readQuery(query as Record<string, unknown>), ...(params as object) };
    }
    if (typeof body !== 'object' || Array.isArray(body) || request.isMultipart())
      throw badField('body', 'Must be a JSON object');
    return { ...body, ...(params as object) };
  };
}

export async function readFile(request: FastifyRequest, maxBytes: number): Promise<FileData> {
  const missing = (): ApiError =>
    badField('file', 'Send the file as multipart form data, in the field "file"');
  if (!request.isMultipart()) throw missing();
  try {
    const part = await request.file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
    });
    if (part?.fieldname !== 'file') throw missing();
    const chunks: Buffer[] = [];
    part.file.once('limit', () => part.file.destroy(tooLarge('This file', maxBytes)));
    for await (const chunk of part.file) chunks.push(chunk as Buffer);
    if (part.file.truncated) throw tooLarge('This file', maxBytes);
    return {
      name: fileNameOf(part.filename ?? ''),
      contentType: part.mimetype,
      bytes: Buffer.concat(chunks),
    };
  } catch (error) {
    // A client that is still sending reads the refusal only if the rest is taken and dropped.
    request.raw.unpipe().resume();
    throw error instanceof ApiError
      ? error
      : badField('file', 'The upload was cut off or is malformed');
  }
}
