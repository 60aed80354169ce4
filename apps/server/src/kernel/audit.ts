import { randomUUID } from 'node:crypto';

import { instantOf, nextSeq, type WriteContext } from './context';

export type AuditAction =
  | 'assessment.reopen'
  | 'assessment.discard'
  | 'qualityRecord.reopen'
  | 'qualityRecord.discard'
  | 'qualityRecord.cancelCorrection'
  | 'qualityRecord.withdraw'
  | 'report.release'
  | 'observation.takeDown'
  | 'message.takeDown'
  | 'notice.takeDown'
  | 'account.resetCode'
  | 'account.reset'
  | 'account.delete'
  | 'kindergarten.change'
  | 'kindergarten.rollover'
  | 'growthBook.discard'
  | 'child.delete'
  | 'guardian.link'
  | 'guardian.unlink'
  | 'membership.join'
  | 'membership.change';

/** Records who did something and when, in the change's own transaction. `detail` holds ids, never names. */
export async function audit(
  ctx: WriteContext,
  kindergartenId: string,
  action: AuditAction,
  subjectId: string,
  detail: string | null = null
): Promise<void> {
  await ctx.db
    .insertInto('audits')
    .values({
      id: randomUUID(),
      kindergartenId,
      userId: ctx.caller.userId,
      action,
      subjectId,
      detail,
      at: instantOf(ctx),
      seq: nextSeq(ctx),
    })
    .execute();
}
