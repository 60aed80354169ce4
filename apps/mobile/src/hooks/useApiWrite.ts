import type { InputOf, OperationName, OutputOf } from '@sprout/core';

import { useApiTask, type WriteOutcome, type WriteState } from './useApiTask';

export interface ApiWrite<N extends OperationName> extends WriteState {
  run: (input: InputOf<N>) => Promise<WriteOutcome<OutputOf<N>>>;
}

/** One write. A form that creates or edits a record takes `useRecordEditor` instead. */
export function useApiWrite<N extends OperationName>(name: N): ApiWrite<N> {
  const { perform, ...state } = useApiTask();
  return { ...state, run: input => perform(send => send(name, input)) };
}
