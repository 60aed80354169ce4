import { z } from 'zod';

import {
  ApiError,
  idField,
  mergeEdit,
  operations,
  parseInput,
  pathFields,
  wrongState,
  type Operation,
  type OperationName,
  type ScoreConflict,
} from '@sprout/core';

import { handlers } from './handlers';
import { locate, type Caller, type RecordKind } from '../access';
import { authenticate, type Credentials } from '../accounts/sessions';
import { lock } from '../db/database';
import { transact, type Context, type Services, type WriteContext } from '../kernel/context';
import type { Receipt } from '../kernel/handler';
import {
  claimKey,
  completeReceipt,
  findReceipt,
  releaseKey,
  type KeyedRequest,
} from '../kernel/receipts';

export interface CallRequest extends Credentials {
  address: string;
  /** Absent where the call did not come over HTTP. */
  origin?: string;
  idempotencyKey?: string | undefined;
}

type Input = Record<string, unknown>;

/** Any handler, with the types that tie it to its operation left behind. */
interface LooseHandler {
  kind: 'read' | 'write';
  prepare?(ctx: Context, input: Input): Promise<unknown>;
  discard?(ctx: Context, prepared: unknown): Promise<void>;
  allow(ctx: Context, input: Input): unknown;
  run(ctx: Context, input: Input, subject: unknown, prepared?: unknown): unknown;
  creates?: RecordKind;
  receiptId?(output: unknown): string;
  again?: OperationName | ((ctx: Context, receipt: Receipt) => unknown) | null;
}

const NOBODY: Caller = { userId: '', displayName: '', tokenHash: '', grants: [] };
const keyHeader = z.object({ 'Idempotency-Key': idField });

const handlerOf = (name: OperationName): LooseHandler => handlers[name] as unknown as LooseHandler;

const runRead = async (ctx: Context, handler: LooseHandler, input: Input): Promise<unknown> =>
  handler.run(ctx, input, await handler.allow(ctx, input));

function answerAgain(ctx: Context, { again }: LooseHandler, receipt: Receipt): unknown {
  return typeof again === 'string'
    ? runRead(ctx, handlerOf(again), { id: receipt.id })
    : again?.(ctx, receipt);
}

async function answerRepeat(
  ctx: Context,
  handler: LooseHandler,
  input: Input,
  receipt: Receipt
): Promise<unknown> {
  try {
    await handler.allow(ctx, input);
    return await answerAgain(ctx, handler, receipt);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return undefined;
    throw error;
  }
}

/** An edit that names what it replaces keeps whatever others have changed since. */
async function withOthersChanges(ctx: Context, name: OperationName, input: Input): Promise<Input> {
  const { was, ...edit } = input;
  const record = await answerAgain(ctx, handlerOf(name), { id: String(edit.id), conflicts: [] });
  const { merged, clashes } = mergeEdit(record as Input, edit, was as Input);
  if (clashes.length > 0)
    throw new ApiError('wrong_state', 'Somebody else has changed this in the meantime', {
      clashes,
    });
  // A merged list can pass its limit.
  return parseInput<Operation['input']>(operations[name].input, merged);
}

async function applyOnce(
  ctx: WriteContext,
  name: OperationName,
  input: Input,
  prepared: unknown
): Promise<unknown> {
  const handler = handlerOf(name);
  if (input.was) await lock(ctx.db, String(input.id));
  const subject = await handler.allow(ctx, input);
  if (handler.creates && typeof input.id === 'string') {
    const stored = await locate(ctx.db, handler.creates, input.id);
    if (stored) {
      if (!('createdBy' in stored) || stored.createdBy !== ctx.caller.userId)
        throw wrongState('That id is taken');
      return answerAgain(ctx, handler, { id: input.id, conflicts: [] });
    }
  }
  const merged = input.was ? await withOthersChanges(ctx, name, input) : input;
  return handler.run(ctx, merged, subject, prepared);
}

async function runWrite(
  ctx: Context,
  name: OperationName,
  input: Input,
  keyed: KeyedRequest | undefined
): Promise<unknown> {
  const handler = handlerOf(name);
  const early = keyed && handler.prepare && (await findReceipt(ctx, keyed));
  if (early) return answerRepeat(ctx, handler, input, early);
  const prepared = await handler.prepare?.(ctx, input);
  const discard = async (): Promise<void> => handler.discard?.(ctx, prepared);

  const output = await transact(ctx, async inside => {
    if (!keyed) return applyOnce(inside, name, input, prepared);
    const receipt = await claimKey(inside, keyed);
    if (receipt) {
      inside.afterCommit.push(discard);
      return answerRepeat(inside, handler, input, receipt);
    }

    const result = await applyOnce(inside, name, input, prepared);
    if (result instanceof ApiError) await releaseKey(inside, keyed);
    else {
      const { id, conflicts } = (result ?? {}) as { id?: string; conflicts?: ScoreConflict[] };
      await completeReceipt(inside, keyed, handler.receiptId?.(result) ?? id, conflicts);
    }
    return result;
  }).catch(async (error: unknown) => {
    // After any other error the commit may have gone through.
    if (error instanceof ApiError) await discard();
    throw error;
  });
  if (output instanceof ApiError) throw output;
  return output;
}

/** Carries out one call, however it arrived: token, input, access, then the feature's code. */
export async function dispatch(
  services: Services,
  name: OperationName,
  rawInput: unknown,
  request: CallRequest
): Promise<unknown> {
  const operation: Operation = operations[name];
  const handler = handlerOf(name);
  const now = services.clock();
  const caller = operation.public ? NOBODY : await authenticate(services.database, request, now);
  const input = parseInput(operation.input, rawInput);
  const ctx: Context = {
    db: services.database.reader,
    caller,
    address: request.address,
    origin: request.origin ?? 'http://localhost',
    now,
    services,
  };
  if (handler.kind === 'read') return runRead(ctx, handler, input);

  const key = operation.public ? undefined : request.idempotencyKey;
  if (key === undefined) return runWrite(ctx, name, input, undefined);
  parseInput(keyHeader, { 'Idempotency-Key': key });
  return runWrite(ctx, name, input, {
    key,
    request: [name, ...pathFields(operation).map(field => input[field])].join(' '),
    recordId: typeof input.id === 'string' ? input.id : null,
  });
}
