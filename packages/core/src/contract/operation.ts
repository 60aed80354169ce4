import type { z } from 'zod';

export interface Operation<I extends z.ZodObject = z.ZodObject, O extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** `:name` segments are filled from the input. The rest of it is the query, or the body. */
  path: string;
  summary: string;
  input: I;
  output: O;
  /** Needs no token. */
  public?: true;
  /** Takes multipart form data, whose `file` has at most this many bytes. */
  uploadBytes?: number;
}

type Extras = Pick<Operation, 'public' | 'uploadBytes'>;

const operationFor =
  (method: Operation['method']) =>
  <I extends z.ZodObject, O extends z.ZodType>(
    path: string,
    summary: string,
    input: I,
    output: O,
    extras: Extras = {}
  ): Operation<I, O> => ({ method, path, summary, input, output, ...extras });

export const get = operationFor('GET');
export const post = operationFor('POST');
export const patch = operationFor('PATCH');
export const remove = operationFor('DELETE');

export const pathFields = (operation: Operation): string[] =>
  operation.path
    .split('/')
    .filter(segment => segment.startsWith(':'))
    .map(segment => segment.slice(1));

export const hasBody = (operation: Operation): boolean =>
  operation.method === 'POST' || operation.method === 'PATCH';
