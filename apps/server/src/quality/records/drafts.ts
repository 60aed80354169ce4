import {
  badField,
  noAccess,
  wrongState,
  type QualityTemplate,
  type TemplateKind,
} from '@sprout/core';

import { mergeScores, photosOf } from './merge';
import { readRecord, type RecordRow } from './store';
import { can, demand, open, openLocked, type Action, type Located } from '../../access';
import { fromJson, toJson } from '../../db/tables/common';
import { templateAt } from '../../forms/versions';
import { audit } from '../../kernel/audit';
import { authored, todayAt, type Context } from '../../kernel/context';
import { write, type Receipt } from '../../kernel/handler';
import { demandAuthor, refuseLateDeletion } from '../../kernel/own-deletion';
import { forgetConflicts } from '../../kernel/receipts';
import { refuseArchived } from '../../roster/guards';
import { attach, detachAll, replaceAttachments } from '../../uploads/attachments';
import { dropActionItems } from '../actions/raise';
import { beginChange } from '../revision';
import { openTemplate, type TemplateRow } from '../templates';

const WRITE_ACTIONS: Record<TemplateKind, Action> = {
  inspection: 'inspection.write',
  selfcheck: 'selfcheck.write',
};

export async function openToWrite(
  ctx: Context,
  { id }: { id: string }
): Promise<Located<'qualityRecords'>> {
  const record = await openLocked(ctx, 'qualityRecords', id);
  demand(ctx.caller, WRITE_ACTIONS[record.kind], record.scope);
  return record;
}

function refuseSubmitted({ status }: RecordRow): void {
  if (status === 'submitted')
    throw wrongState('This record is already submitted. A principal can reopen it');
}

/** The version that a record is on; the latest while it is a scheduled check that nobody has started. */
export async function versionOf(ctx: Context, record: RecordRow): Promise<QualityTemplate> {
  const { kindergartenId, templateId, templateVersion } = record;
  const version = templateVersion ?? (await openTemplate(ctx, kindergartenId, templateId)).version;
  return templateAt(ctx.db, templateId, version);
}

function sentVersionOf({ version }: TemplateRow, sent: number = version): number {
  if (sent > version) throw badField('templateVersion', `There is no version ${sent}`);
  return sent;
}

async function answerAgain(ctx: Context, { id, conflicts }: Receipt) {
  await open(ctx, 'qualityRecords', id);
  return { ...(await readRecord(ctx, { id })), conflicts };
}

export const draftHandlers = {
  ...write('createQualityRecord', {
    async allow(ctx, { classId, templateId }) {
      const schoolClass = await open(ctx, 'classes', classId, 'quality.read');
      const template = await openTemplate(ctx, schoolClass.kindergartenId, templateId);
      demand(ctx.caller, WRITE_ACTIONS[template.kind], schoolClass.scope);
      return { schoolClass, template };
    },
    async run(ctx, input, { schoolClass, template }) {
      refuseArchived(schoolClass, 'class');
      refuseArchived(template, 'checklist');
      const templateVersion = sentVersionOf(template, input.templateVersion);
      const own = await templateAt(ctx.db, template.id, templateVersion);
      const { scores, conflicts } = mergeScores([], input.scores ?? [], { own });
      const row = authored(ctx, input.id);
      await ctx.db
        .insertInto('qualityRecords')
        .values({
          ...row,
          kindergartenId: template.kindergartenId,
          classId: schoolClass.id,
          templateId: template.id,
          templateVersion,
          kind: template.kind,
          status: 'draft',
          day: todayAt(ctx, template.kindergartenId),
          raterId: row.createdBy,
          scorerIds: toJson([row.createdBy]),
          scores: toJson(scores),
        })
        .execute();
      await attach(ctx, { kind: 'qualityRecords', id: row.id }, photosOf(scores), 'photoUrls');
      return { ...(await readRecord(ctx, row)), conflicts };
    },
    creates: 'qualityRecords',
    again: answerAgain,
  }),

  ...write('updateQualityRecord', {
    allow: openToWrite,
    async run(ctx, { id, scores: edits = [], templateVersion }, record) {
      refuseSubmitted(record);
      const template = await openTemplate(ctx, record.kindergartenId, record.templateId);
      const sentVersion = sentVersionOf(template, templateVersion);
      const own = await templateAt(ctx.db, template.id, record.templateVersion ?? sentVersion);
      const before = fromJson(record.scores);
      const { scores, conflicts } = mergeScores(before, edits, {
        own,
        other: sentVersion === own.version ? own : await templateAt(ctx.db, own.id, sentVersion),
        madeOnOther: templateVersion !== undefined,
      });

      const { userId } = ctx.caller;
      if (toJson(scores) !== record.scores) {
        await ctx.db
          .updateTable('qualityRecords')
          .set({
            scores: toJson(scores),
            templateVersion: own.version,
            raterId: record.raterId ?? userId,
            scorerIds: toJson([...new Set([...fromJson(record.scorerIds), userId])]),
          })
          .where('id', '=', id)
          .execute();
        const holder = { kind: 'qualityRecords', id } as const;
        await replaceAttachments(ctx, holder, photosOf(before), photosOf(scores), 'photoUrls');
      }
      return { ...(await readRecord(ctx, { id })), conflicts };
    },
    again: answerAgain,
  }),

  ...write('deleteQualityRecord', {
    async allow(ctx, input) {
      const record = await openToWrite(ctx, input);
      if (!can(ctx.caller, 'draft.discardAny', record.scope)) demandAuthor(ctx, record);
      return record;
    },
    async run(ctx, { id }, record) {
      const { kindergartenId, assignmentId, dueOn, classId } = record;
      refuseSubmitted(record);
      if (!can(ctx.caller, 'draft.discardAny', record.scope)) {
        if (fromJson(record.scorerIds).some(each => each !== ctx.caller.userId)) throw noAccess();
        refuseLateDeletion(ctx, record);
      }

      await beginChange(ctx.db, kindergartenId);
      await dropActionItems(ctx, ctx.db.deleteFrom('actionItems').where('recordId', '=', id));
      await detachAll(ctx, 'qualityRecords', [id]);
      await forgetConflicts(ctx.db, [id]);
      await ctx.db.deleteFrom('qualityRecords').where('id', '=', id).execute();
      if (assignmentId !== null && dueOn !== null) {
        await ctx.db
          .insertInto('excusedChecks')
          .values({ assignmentId, dueOn, classId, kindergartenId })
          .execute();
      }
      await audit(ctx, kindergartenId, 'qualityRecord.discard', id, classId);
    },
  }),
};
