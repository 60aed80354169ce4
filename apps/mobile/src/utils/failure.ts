import { ApiError } from '@sprout/core';

import { problemText } from './field-problems';

/** A failure whose cause the app knows, and tells in place of the general sentence. */
export class ExplainedFailure extends ApiError {}

export const statusOf = (error: unknown): number | undefined =>
  error instanceof ApiError ? error.status : undefined;

export const isUnreachable = (error: unknown): boolean =>
  error instanceof ApiError && (error.code === 'unreachable' || error.code === 'timeout');

/** The server has said that the thing is gone or not ours, so nothing cached of it may show. */
export const isRefusal = (error: unknown): boolean =>
  statusOf(error) === 403 || statusOf(error) === 404;

/** A failure as one sentence for the user; nothing when there is no failure. */
export const failureText = (error: unknown): string | undefined => {
  if (!error) return undefined;
  if (error instanceof ExplainedFailure) return error.message;
  if (isUnreachable(error)) return "Can't reach the server. Try again.";
  if (error instanceof ApiError && error.status < 500) return problemText(error);
  return 'Something went wrong. Try again.';
};
