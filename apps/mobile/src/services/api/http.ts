import { type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';
import { z } from 'zod';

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
  operations,
  pathFields,
  type Role,
} from '@sprout/core';

import { errorOfAnswer, failure, foreignAnswer } from './errors';
import { filePart } from './file-part';

export interface Credentials {
  server: string;
  token: string | null;
  role: Role | null;
}

const TIMEOUT_MS = 10_000;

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
    return { ...request, data: await formWith(fields.file as FileAddress | FileData) };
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
  if (status >= 300) {
    const text = typeof data === 'string' ? data : new TextDecoder().decode(data);
    throw errorOfAnswer(status, parseStored(errorBody, text));
  }
  if (operation.output === download) return fileOf(response);
  // The repeat of a keyed write has no body if its record has since been deleted.
  if (data === '' && (keyed || operation.output === nothing)) return undefined;
  const answer = parseStored(operation.output, data);
  if (answer === null) throw foreignAnswer();
  return answer;
}

export const authorization = (token: string): Record<string, string> => ({
  Authorization: `Bearer ${token}`,
});

export const httpApi = ({ server, token, role }: Credentials): Api =>
  apiOver(async (name, input, { idempotencyKey }) => {
    if (server === '') throw new ApiError('unreachable', 'Set your server’s address first.');
    const operation: Operation = operations[name];
    const response = await http
      .request({
        ...(await requestFor(operation, input as object)),
        baseURL: server,
        headers: {
          ...(token && authorization(token)),
          ...(role && { 'X-Role': role }),
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        },
      })
      .catch((error: unknown) => {
        throw failure(
          isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable'
        );
      });
    return answerOf(operation, response, idempotencyKey !== undefined);
  });
