import { useCallback, useRef, useState } from 'react';

import { checkAccount } from '@/services/account';
import { api, asApiError, call } from '@/services/api';
import { isFinal } from '@/services/api/errors';
import { withUploadedPhotos } from '@/services/photos/upload';
import { refreshQueries } from '@/services/sync/query-client';
import { failureText } from '@/utils/failure';
import { newId } from '@/utils/ids';
import {
  type ApiError,
  type InputOf,
  type OperationName,
  outdatedBy,
  type OutputOf,
} from '@sprout/core';

export type WriteOutcome<Data> = { ok: true; data: Data } | { ok: false; error: ApiError };
export type Send = <N extends OperationName>(name: N, input: InputOf<N>) => Promise<OutputOf<N>>;

export interface WriteState {
  busy: boolean;
  error: ApiError | null;
  message: string | null;
  fieldErrors: Record<string, string>;
  reset: () => void;
}

interface ApiTask extends WriteState {
  perform: <Data>(task: (send: Send) => Promise<Data>) => Promise<WriteOutcome<Data>>;
}

/** Writes that need a connection. Sending the same input again can never store it twice. */
export function useApiTask(): ApiTask {
  const [running, setRunning] = useState(0);
  const [error, showError] = useState<ApiError | null>(null);
  const unansweredKeys = useRef(new Map<string, { request: string; key: string }>());

  const send: Send = async (name, input) => {
    const keys = unansweredKeys.current;
    const request = JSON.stringify([name, input]);
    // Only a record's latest request can be repeated: a return to earlier values is a new change.
    const subject = 'id' in input ? String(input.id) : request;
    const last = keys.get(subject);
    const idempotencyKey = last?.request === request ? last.key : newId();
    keys.set(subject, { request, key: idempotencyKey });
    try {
      const data = await call(api, name, await withUploadedPhotos(input), { idempotencyKey });
      keys.delete(subject);
      void refreshQueries(outdatedBy(name));
      return data;
    } catch (thrown) {
      const failure = asApiError(thrown);
      if (isFinal(failure)) keys.delete(subject);
      // The screen offered something that no longer holds.
      if (failure.code === 'wrong_state') void refreshQueries(outdatedBy(name));
      throw failure;
    }
  };

  const perform: ApiTask['perform'] = async task => {
    setRunning(count => count + 1);
    showError(null);
    try {
      return { ok: true, data: await task(send) };
    } catch (thrown) {
      const failure = asApiError(thrown);
      if (failure.code === 'no_access') checkAccount();
      showError(failure);
      return { ok: false, error: failure };
    } finally {
      setRunning(count => count - 1);
    }
  };

  return {
    perform,
    busy: running > 0,
    error,
    message: failureText(error) ?? null,
    fieldErrors: error?.details?.fields ?? {},
    reset: useCallback(() => showError(null), []),
  };
}
