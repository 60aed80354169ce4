import type { Action } from '@sprout/core';

import { can, type Caller, type Scope } from './caller';
import type { Located, RecordKind } from './locate';

/** For each kind of record, its name in a 404 and who may read one. */
export type ReadRules<Kinds extends RecordKind> = {
  [K in Kinds]: [noun: string, rule: (caller: Caller, record: Located<K>) => boolean];
};

export const needs =
  (action: Action) =>
  (caller: Caller, { scope }: { scope: Scope }): boolean =>
    can(caller, action, scope);
