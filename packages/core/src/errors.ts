import type { z } from 'zod';

import type { ImportRefusal } from './contract/imports';
import type { Clash } from './rules/edits';

export interface ErrorDetails extends ImportRefusal {
  /** A message per bad input, keyed by its path, such as `name` or `scores.0.value`. */
  fields?: Record<string, string>;
  /** The ids that are still unscored. */
  missing?: string[];
  /** The fields of an edit that somebody else has changed, with their values. */
  clashes?: Clash[];
  retryAfterSeconds?: number;
}

/** Every error code with its HTTP status. `unreachable` never comes from the server. */
export const ERROR_STATUS = {
  unreachable: 0,
  bad_input: 400,
  unauthenticated: 401,
  no_access: 403,
  not_found: 404,
  timeout: 408,
  wrong_state: 409,
  invite_invalid: 410,
  too_large: 413,
  incomplete: 422,
  too_many: 429,
  server_error: 500,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.details = details;
  }
}

export const badField = (field: string, message: string): ApiError =>
  new ApiError('bad_input', `${field}: ${message}`, { fields: { [field]: message } });

export const noAccess = (): ApiError => new ApiError('no_access', 'No access');

export const notFound = (what: string): ApiError =>
  new ApiError('not_found', `That ${what} does not exist`);

export const wrongState = (message: string): ApiError => new ApiError('wrong_state', message);

const REPORTED_ISSUES = 50;

/** Parses a request's input, or throws a 400 that names each bad field. */
export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, REPORTED_ISSUES)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  const message = Object.entries(fields)
    .slice(0, 3)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join('; ');
  throw new ApiError('bad_input', message, { fields });
}
