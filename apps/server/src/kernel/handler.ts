import type {
  ApiError,
  FileData,
  OperationName,
  OutputOf,
  ParsedInputOf,
  ScoreConflict,
} from '@sprout/core';

import type { Context, WriteContext } from './context';
import type { RecordKind } from '../access';
import type { Serialised } from '../db/serialised';
import type { StreamedFile } from '../files/streamed-file';

type Awaitable<T> = T | Promise<T>;

/** What is kept of a write that succeeded, so that its repeat can be answered. */
export interface Receipt {
  id: string;
  conflicts: ScoreConflict[];
}

export interface ReadHandler<N extends OperationName, Subject> {
  /** Checks access and nothing else, and hands what it found to `run`. */
  allow(ctx: Context, input: ParsedInputOf<N>): Awaitable<Subject>;
  run(
    ctx: Context,
    input: ParsedInputOf<N>,
    subject: Subject
  ): Awaitable<
    OutputOf<N> | (OutputOf<N> extends FileData ? StreamedFile : Serialised<OutputOf<N>>)
  >;
}

/** How to answer a repeat: by the operation that reads the record by its id, or by a function. */
type Again<N extends OperationName> =
  OperationName | ((ctx: Context, receipt: Receipt) => Awaitable<OutputOf<N>>);

export type WriteHandler<N extends OperationName, Subject, Prepared> = {
  /** Slow work before the transaction, such as hashing. It comes before `allow`, and not on a repeat. */
  prepare?(ctx: Context, input: ParsedInputOf<N>): Promise<Prepared>;
  /** Undoes `prepare` when the write turns out to be refused, or a repeat. */
  discard?(ctx: Context, prepared: Prepared): Promise<void>;
  /** Checks access, and may lock what it opens. It runs in the transaction, on a repeat too. */
  allow(ctx: Context, input: ParsedInputOf<N>): Awaitable<Subject>;
  /** An error that is returned, not thrown, is the answer once the transaction has committed. */
  run(
    ctx: WriteContext,
    input: ParsedInputOf<N>,
    subject: Subject,
    prepared: Prepared
  ): Awaitable<OutputOf<N> | ApiError>;
  /** The table in which `input.id` is a client-made id. A repeat of that id is answered by `again`. */
  creates?: RecordKind;
  /** The receipt's id, where that is neither the answer's `id` nor the input's. */
  receiptId?(output: OutputOf<N>): string;
} & ([OutputOf<N>] extends [void] ? { again?: never } : { again: Again<N> | null });

export type Handler<N extends OperationName> =
  | ({ kind: 'read' } & ReadHandler<N, unknown>)
  | ({ kind: 'write' } & WriteHandler<N, unknown, unknown>);

export type Handlers = { [N in OperationName]: Handler<N> };

/** `{ ...read('getClass', {...}), ...write('createClass', {...}) }` makes a feature's handlers. */
export const read = <N extends OperationName, Subject>(
  name: N,
  handler: ReadHandler<N, Subject>
): Pick<Handlers, N> => ({ [name]: { kind: 'read', ...handler } }) as unknown as Pick<Handlers, N>;

export const write = <N extends OperationName, Subject, Prepared = undefined>(
  name: N,
  handler: WriteHandler<N, Subject, Prepared>
): Pick<Handlers, N> => ({ [name]: { kind: 'write', ...handler } }) as unknown as Pick<Handlers, N>;

/** For an operation that concerns only the caller's own account, or that is public. */
export const anyone = (): void => {};
