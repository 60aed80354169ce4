import type { z } from 'zod';

import { accountOperations } from './contract/accounts';
import { assessmentOperations } from './contract/assessments';
import { bookOperations } from './contract/books';
import { formOperations } from './contract/forms';
import { homeOperations } from './contract/home';
import { inviteOperations } from './contract/invites';
import { messagingOperations } from './contract/messaging';
import { monitoringOperations } from './contract/monitoring';
import { observationOperations } from './contract/observations';
import { qualityOperations } from './contract/quality';
import { reportOperations } from './contract/reports';
import { resourceOperations } from './contract/resources';
import { rosterOperations } from './contract/roster';
import { schoolYearOperations } from './contract/school-year';
import { serverOperations } from './contract/server';
import { signInOperations } from './contract/sign-in';
import { summaryOperations } from './contract/summaries';
import { termOperations } from './contract/terms';
import { uploadOperations } from './contract/uploads';

/** The whole API. The client, the routes and the OpenAPI document derive from this table. */
export const operations = {
  ...serverOperations,
  ...accountOperations,
  ...inviteOperations,
  ...signInOperations,
  ...homeOperations,
  ...rosterOperations,
  ...uploadOperations,
  ...formOperations,
  ...termOperations,
  ...schoolYearOperations,
  ...assessmentOperations,
  ...reportOperations,
  ...summaryOperations,
  ...qualityOperations,
  ...monitoringOperations,
  ...observationOperations,
  ...bookOperations,
  ...messagingOperations,
  ...resourceOperations,
};

export type OperationName = keyof typeof operations;
export const operationNames = Object.keys(operations) as OperationName[];

/** The reads whose answers a write may have changed. */
export const outdatedBy = (write: OperationName): OperationName[] =>
  operationNames.filter(read =>
    operations[read].shows.some(topic => operations[write].outdates.includes(topic))
  );

/** What a caller sends. */
export type InputOf<N extends OperationName> = z.input<(typeof operations)[N]['input']>;
/** The same once checked, with its defaults. */
export type ParsedInputOf<N extends OperationName> = z.output<(typeof operations)[N]['input']>;
export type OutputOf<N extends OperationName> = z.output<(typeof operations)[N]['output']>;

export interface CallOptions {
  /** Makes a repeat of a write harmless. The repeat answers nothing if the record is gone. */
  idempotencyKey?: string;
  /** For a file that never changes, of which the caller has a copy: answers nothing if it may still be read. */
  hasCopy?: boolean;
}

export type Api = {
  [N in OperationName]: (input: InputOf<N>, options?: CallOptions) => Promise<OutputOf<N>>;
};

export type Transport = (
  name: OperationName,
  input: unknown,
  options: CallOptions
) => Promise<unknown>;

/** Gives any way of carrying a call the typed face of `Api`. */
export const apiOver = (transport: Transport): Api =>
  Object.fromEntries(
    operationNames.map(name => [
      name,
      (input: unknown, options: CallOptions = {}) => transport(name, input, options),
    ])
  ) as Api;
