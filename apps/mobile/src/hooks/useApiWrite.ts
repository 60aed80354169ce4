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

export interface ApiWrite<N extends OperationName> {
  run: (input: InputOf<N>) => Promise<WriteOutcome<OutputOf<N>>>;
  busy: boolean;
  error: ApiError | null;
  message: string | null;
  fieldErrors: Record<string, string>;
  reset: () => void;
}

/** A write that needs a connection. Trying the same input again can never store it twice. */
export function useApiWrite<N extends OperationName>(name: N): ApiWrite<N> {
  const [running, setRunning] = useState(0);
  const [error, showError] = useState<ApiError | null>(null);
  const unansweredKeys = useRef(new Map<string, string>());

  const run = async (input: InputOf<N>): Promise<WriteOutcome<OutputOf<N>>> => {
    const keys = unansweredKeys.current;
    const request = JSON.stringify([name, input]);
    const idempotencyKey = keys.get(request) ?? newId();
    keys.set(request, idempotencyKey);
    setRunning(count => count + 1);
    showError(null);
    try {
      const data = await call(api, name, await withUploadedPhotos(input), { idempotencyKey });
      keys.delete(request);
      void refreshQueries(outdatedBy(name));
      return { ok: true, data };
    } catch (thrown) {
      const failure = asApiError(thrown);
      if (isFinal(failure)) keys.delete(request);
      if (failure.code === 'no_access') checkAccount();
      showError(failure);
      return { ok: false, error: failure };
    } finally {
      setRunning(count => count - 1);
    }
  };

  return {
    run,
    busy: running > 0,
    error,
    message: failureText(error) ?? null,
    fieldErrors: error?.details?.fields ?? {},
    reset: useCallback(() => showError(null), []),
  };
}
