import { ApiError, ERROR_STATUS, type ErrorCode, type ErrorDetails } from '@sprout/core';

import { ExplainedFailure } from '../../utils/failure';

const SENTENCES: Record<ErrorCode, string> = {
  unreachable: 'Can’t reach the server. Check your connection and try again.',
  bad_input: 'The server did not accept that.',
  unauthenticated: 'Please sign in again.',
  no_access: 'No access',
  not_found: 'That no longer exists.',
  timeout: 'The server took too long to answer. Try again.',
  wrong_state: 'That has changed in the meantime. Refresh and try again.',
  invite_invalid: 'Invite invalid',
  too_large: 'That is too large to send.',
  incomplete: 'Something is still missing.',
  too_many: 'Too many tries. Wait a little and try again.',
  storage_full: 'The server is out of space for photos and files. Tell whoever runs it.',
  server_error: 'Something went wrong on the server. Try again.',
};

const CODES = Object.keys(ERROR_STATUS) as ErrorCode[];
const GATEWAY_STATUSES = [502, 504];

export const failure = (code: ErrorCode): ApiError => new ApiError(code, SENTENCES[code]);

export const foreignAnswer = (): ApiError =>
  new ExplainedFailure(
    'unreachable',
    'The answer did not come from a Sprout server. Check your connection and the server’s address.'
  );

/** Never final, so a draft that meets it waits for the newer app. */
export const unreadableAnswer = (): ApiError =>
  new ExplainedFailure(
    'server_error',
    'This version of Sprout cannot read the server’s answer, and needs an update. Your drafts are kept.'
  );

export interface ErrorBody {
  message: string;
  details?: ErrorDetails;
}

/**
 * `body` is null where something in between answered, such as a proxy or a Wi-Fi sign-in page.
 * Its 401 must not end the session, nor its 404 refuse a draft; only its size limit counts.
 */
export function errorOfAnswer(status: number, body: ErrorBody | null): ApiError {
  if (GATEWAY_STATUSES.includes(status)) return failure('unreachable');
  if (status === ERROR_STATUS.storage_full)
    return new ExplainedFailure('storage_full', SENTENCES.storage_full);
  if (status >= 500) return failure('server_error');
  const code = CODES.find(known => ERROR_STATUS[known] === status) ?? 'bad_input';
  if (body) return new ApiError(code, body.message, body.details);
  return ['too_large', 'too_many', 'timeout'].includes(code) ? failure(code) : foreignAnswer();
}

export const asApiError = (thrown: unknown): ApiError =>
  thrown instanceof ApiError
    ? thrown
    : new ApiError('server_error', 'Something went wrong. Try again.');

/** The same request would be refused again. */
export const isFinal = ({ status }: ApiError): boolean =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);
