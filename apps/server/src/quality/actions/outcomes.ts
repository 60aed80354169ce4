import type { ActionRow } from './store';
import type { Db } from '../../db/database';
import { fromJson } from '../../db/tables/common';
import type { RecordPosition } from '../records/store';

type Settlement = Pick<ActionRow, 'outcome' | 'settledBy' | 'settledOn'>;

export const UNSETTLED: Settlement = { outcome: null, settledBy: null, settledOn: null };

interface Check {
  id: string;
  day: string;
  seq: number;
  /** For each item that it scores, whether the score is low. */
  low: Map<string | null, boolean>;
}

type Closed = Pick<ActionRow, 'recordId' | 'itemId' | 'doneOn' | 'doneSeq'>;

/** The first record that is done after an action item was closed, and scores its item, settles it. */
function settlementOf(action: Closed, checks: readonly Check[]): Settlement {
  const { recordId, itemId, doneOn, doneSeq } = action;
  const check = checks.find(
    ({ id, day, seq, low }) =>
      (day === doneOn ? seq > doneSeq! : day > doneOn!) && id !== recordId && low.has(itemId)
  );
  if (!check) return UNSETTLED;
  const outcome = check.low.get(itemId) ? 'returned' : 'confirmed';
  return { outcome, settledBy: check.id, settledOn: check.day };
}

async function checksFrom(db: Db, { classId, templateId, day }: RecordPosition): Promise<Check[]> {
  const rows = await db
    .selectFrom('qualityRecords')
    .select(['id', 'day', 'seq', 'scores', 'outcome'])
    .where(eb => eb.and({ classId, templateId, status: 'submitted' }))
    .where('day', '>=', day)
    .orderBy('day')
    .orderBy('seq')
    .execute();
  return rows.map(({ scores, outcome, ...place }) => {
    const lowIds = new Set(fromJson(outcome!).lowItemIds);
    const scored = fromJson(scores).filter(score => score.value !== null);
    return { ...place, low: new Map(scored.map(({ itemId }) => [itemId, lowIds.has(itemId)])) };
  });
}

/**
 * Follows a record's joining or leaving the submitted ones. What was settled before its day stays
 * so, and no record before its day settles any of the rest, so only later records are read.
 */
export async function settleOutcomes(db: Db, position: RecordPosition): Promise<void> {
  const { classId, templateId, day } = position;
  const done = db
    .selectFrom('actionItems')
    .select(['id', 'recordId', 'itemId', 'doneOn', 'doneSeq', 'settledBy'])
    .where(eb => eb.and({ classId, templateId }))
    .where('doneOn', 'is not', null);
  const actions = await done
    .where('settledOn', 'is', null)
    .unionAll(done.where('settledOn', '>=', day))
    .execute();
  if (actions.length === 0) return;

  const checks = await checksFrom(db, position);
  const changes = new Map<string, { settlement: Settlement; ids: string[] }>();
  for (const action of actions) {
    const settlement = settlementOf(action, checks);
    if (settlement.settledBy === action.settledBy) continue;
    const key = `${settlement.settledBy} ${settlement.outcome}`;
    if (!changes.has(key)) changes.set(key, { settlement, ids: [] });
    changes.get(key)!.ids.push(action.id);
  }
  for (const { settlement, ids } of changes.values())
    await db.updateTable('actionItems').set(settlement).where('id', 'in', ids).execute();
}
