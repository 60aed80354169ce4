import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';
import { z } from 'zod';

import { ExplainedFailure } from '@/utils/failure';
import { parseStored } from '@/utils/stored-text';
import {
  type Api,
  ApiError,
  apiOver,
  download,
  type ErrorDetails,
  type FileAddress,
  type FileData,
  hasBody,
  nothing,
  type Operation,
  type OperationName,
  operations,
  pathFields,
  type Role,
} from '@sprout/core';

import { addressProblem } from './address-problem';
import { readAnswer } from './answers';
import { errorOfAnswer, failure } from './errors';
import { filePart } from './file-part';
import { lastAnswer, rememberAnswer } from './last-answers';
import { transfer } from './transfers';

export interface Credentials {
  server: string;
  token: string | null;
  role: Role | null;
}

const TIMEOUT_MS = 10_000;
const NOT_MODIFIED = 304;

const http = create({
  validateStatus: null,
  responseType: 'text',
  transitional: { clarifyTimeoutError: true, forcedJSONParsing: false },
});

const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  details: z.custom<ErrorDetails>().optional(),
});

async function formWith(file: FileAddress | FileData): Promise<FormData> {
  const form = new FormData();
  const part =
    'uri' in file
      ? await filePart(file)
      : new Blob([new Uint8Array(file.bytes)], { type: file.contentType });
  form.append('file', part, file.name);
  return form;
}

async function requestFor(operation: Operation, input: object): Promise<AxiosRequestConfig> {
  const fields: Record<string, unknown> = { ...input };
  let url = operation.path;
  for (const name of pathFields(operation)) {
    url = url.replace(`:${name}`, encodeURIComponent(String(fields[name])));
    delete fields[name];
  }
  const request = { method: operation.method, url };

  if (operation.uploadBytes) {
    const { file, ...params } = fields;
    return { ...request, params, data: await formWith(file as FileAddress | FileData) };
  }
  if (operation.output === download) {
    return { ...request, params: fields, responseType: 'arraybuffer' };
  }
  return { ...request, timeout: TIMEOUT_MS, [hasBody(operation) ? 'data' : 'params']: fields };
}

function fileOf({ headers, data }: AxiosResponse<ArrayBuffer>): FileData {
  const disposition = String(headers['content-disposition'] ?? '');
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  const plain = /filename="([^"]+)"/i.exec(disposition)?.[1];
  return {
    name: encoded ? decodeURIComponent(encoded) : (plain ?? 'download'),
    contentType: String(headers['content-type']),
    bytes: new Uint8Array(data),
  };
}

function answerOf(operation: Operation, response: AxiosResponse, keyed: boolean): unknown {
  const { status, data } = response;
  if (status === NOT_MODIFIED) return undefined;
  if (status >= 300) {
    const text = typeof data === 'string' ? data : new TextDecoder().decode(data);
    throw errorOfAnswer(status, parseStored(errorBody, text));
  }
  if (operation.output === download) return fileOf(response);
  // The repeat of a keyed write has no body if its record has since been deleted.
  if (data === '' && (keyed || operation.output === nothing)) return undefined;
  return readAnswer(operation.output, data, operation.method === 'GET');
}

function failureOf(error: unknown, server: string): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return failure('unreachable');
  if (error.code === 'ETIMEDOUT') return failure('timeout');
  // React Native puts the system's own report where the answer would be.
  const { response: report } = (error.request ?? {}) as { response?: unknown };
  const problem = addressProblem(server, String(report), globalThis.location?.protocol);
  return problem ? new ExplainedFailure('unreachable', problem) : failure('unreachable');
}

/** Names the answer that the app has already, and puts it in place of a "not modified". */
async function revalidate(request: AxiosRequestConfig): Promise<AxiosResponse> {
  const key = JSON.stringify([request.baseURL, request.url, request.params, request.headers]);
  const last = lastAnswer(key);
  const headers = { ...request.headers, ...(last && { 'If-None-Match': last.etag }) };
  const answered = await http.request({ ...request, headers });
  const unchanged = last && answered.status === NOT_MODIFIED;
  const response = unchanged ? { ...answered, status: 200, data: last.text } : answered;
  const etag: unknown = unchanged ? last.etag : response.headers.etag;
  if (response.status === 200 && typeof etag === 'string')
    rememberAnswer(key, { etag, text: response.data });
  return response;
}

function send(name: OperationName, request: AxiosRequestConfig): Promise<AxiosResponse> {
  const operation: Operation = operations[name];
  const watched = (watching: AxiosRequestConfig) => http.request({ ...request, ...watching });
  if (operation.uploadBytes) return transfer('up', watched);
  // A stored file needs no making, so it has no longer to begin than any other answer.
  if (name === 'getUpload') return transfer('down', watched, 2 * TIMEOUT_MS);
  if (operation.output === download) return transfer('down', watched);
  return operation.method === 'GET' ? revalidate(request) : http.request(request);
}

export const httpApi = ({ server, token, role }: Credentials): Api =>
  apiOver(async (name, input, { idempotencyKey, hasCopy }) => {
    if (server === '')
      throw new ExplainedFailure('unreachable', 'Set your server’s address first.');
    const operation: Operation = operations[name];
    const response = await send(name, {
      ...(await requestFor(operation, input as object)),
      baseURL: server,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(role && { 'X-Role': role }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...(hasCopy && { 'If-None-Match': '*' }),
      },
    }).catch((error: unknown) => {
      throw failureOf(error, server);
    });
    return answerOf(operation, response, idempotencyKey !== undefined);
  });
