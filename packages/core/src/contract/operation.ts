import type { z } from 'zod';

/** What an answer is about. A write names the topics that it outdates, and the app reloads those. */
export type Topic =
  | 'members'
  | 'roster'
  | 'terms'
  | 'forms'
  | 'assessments'
  | 'quality'
  | 'observations'
  | 'books'
  | 'messages'
  | 'resources';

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
  /** For a read, the topics that its answer draws on. */
  shows: readonly Topic[];
  /** For a write, the topics that it changes. */
  outdates: readonly Topic[];
}

type Topics = Pick<Operation, 'shows' | 'outdates'>;
type Extras = Pick<Operation, 'public' | 'uploadBytes'> & Partial<Topics>;

const operationFor =
  (method: Operation['method'], topics: Topics) =>
  <I extends z.ZodObject, O extends z.ZodType>(
    path: string,
    summary: string,
    input: I,
    output: O,
    extras: Extras = {}
  ): Operation<I, O> => ({ method, path, summary, input, output, ...topics, ...extras });

type Declarers = Record<'get' | 'post' | 'patch' | 'remove', ReturnType<typeof operationFor>>;

/** Declares a feature's operations with these topics, unless one names its own. */
export const about = ({ shows, outdates }: Topics): Declarers => ({
  get: operationFor('GET', { shows, outdates: [] }),
  post: operationFor('POST', { shows: [], outdates }),
  patch: operationFor('PATCH', { shows: [], outdates }),
  remove: operationFor('DELETE', { shows: [], outdates }),
});

export const pathFields = (operation: Operation): string[] =>
  operation.path
    .split('/')
    .filter(segment => segment.startsWith(':'))
    .map(segment => segment.slice(1));

export const hasBody = (operation: Operation): boolean =>
  operation.method === 'POST' || operation.method === 'PATCH';
