import { unescape } from 'node:querystring';

import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError, badField, hasBody, type Operation } from '@sprout/core';

import { StreamedFile } from '../files/streamed-file';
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

/** Makes the function that gathers an operation's flat input from a request's path, query or body. A file is left out. */
export function inputReader(operation: Operation): (request: FastifyRequest) => object {
  let readQuery: ReturnType<typeof queryReader> | undefined;
  return request => {
    const { body = {}, query, params } = request;
    if (!hasBody(operation) || operation.uploadBytes) {
      readQuery ??= queryReader(operation);
      return { ...readQuery(query as Record<string, unknown>), ...(params as object) };
    }
    if (typeof body !== 'object' || Array.isArray(body) || request.isMultipart())
      throw badField('body', 'Must be a JSON object');
    return { ...body, ...(params as object) };
  };
}

const cutOff = (): ApiError => badField('file', 'The upload was cut off or is malformed');

async function* contentOf({ file }: MultipartFile, maxBytes: number): AsyncGenerator<Uint8Array> {
  try {
    for await (const chunk of file) yield chunk as Buffer;
  } catch {
    if (!file.truncated) throw cutOff();
  }
  if (file.truncated) throw tooLarge('This file', maxBytes);
}

/** Hands `take` a request's file as it arrives. Reading it fails past `maxBytes`. */
export async function withSentFile<T>(
  request: FastifyRequest,
  maxBytes: number,
  take: (file: StreamedFile) => Promise<T>
): Promise<T> {
  try {
    const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
    const part = request.isMultipart()
      ? await request.file({ limits }).catch(() => Promise.reject(cutOff()))
      : undefined;
    if (part?.fieldname !== 'file')
      throw badField('file', 'Send the file as multipart form data, in the field "file"');
    // The error reaches whoever reads the content, which may start later or never.
    part.file.on('error', () => {}).once('limit', () => part.file.destroy(cutOff()));
    const name = fileNameOf(part.filename ?? '');
    return await take(
      new StreamedFile({ name, contentType: part.mimetype, content: contentOf(part, maxBytes) })
    );
  } finally {
    // A client that is still sending reads the answer only if the rest is taken and dropped.
    request.raw.unpipe().resume();
  }
}
