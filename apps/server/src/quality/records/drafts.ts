import { badField } from '@sprout/core';

import { openRecord, openToWrite, refuseSubmitted, refuseWrongDay, WRITE_ACTIONS } from './guards';
import { mergeDraft } from './merge';
import { holdRecordPhotos } from './photos';
import { readShown } from './result';
import { BLANK_RECORD, readRecord, type RecordRow } from './store';
import { demand, open } from '../../access';
import { templateAt } from '../../forms/versions';
import { authored, todayAt, type Context } from '../../kernel/context';
import { write, type Receipt } from '../../kernel/handler';
import { refuseArchived } from '../../roster/guards';
import { changeSchedules } from '../schedule/checks';
import { openTemplate, type TemplateRow } from '../templates';

const NEW_DRAFT = {
  ...BLANK_RECORD,
  strengths: null,
  nextStep: null,
  completedOn: null,
  chosenDay: null,
};

function sentVersionOf({ version }: TemplateRow, sent: number = version): number {
  if (sent > version) throw badField('templateVersion', `There is no version ${sent}`);
  return sent;
}

/** A scheduled check that holds nothing counts as not started, whatever was tapped and cleared. */
const isUnstarted = (row: RecordRow): boolean =>
  row.assignmentId !== null &&
  row.scores === BLANK_RECORD.scores &&
  (row.completedOn ?? row.chosenDay ?? row.strengths ?? row.nextStep) === null;

async function answerAgain(ctx: Context, { id, conflicts }: Receipt) {
  await openRecord(ctx, { id });
  return { ...(await readShown(ctx, { id })), conflicts };
}

export const draftHandlers = {
  ...write('createQualityRecord', {
    async allow(ctx, { classId, templateId }) {
      const place = await open(ctx, 'places', classId);
      const template = await openTemplate(ctx, place.kindergartenId, templateId);
      demand(ctx.caller, WRITE_ACTIONS[template.kind], place.scope);
      return { place, template };
    },
    async run(ctx, input, { place, template }) {
      refuseArchived(place, place.isArea ? 'area' : 'class');
      refuseArchived(template, 'checklist');
      const today = todayAt(ctx, template.kindergartenId);
      refuseWrongDay(input.completedOn, today);
      const templateVersion = sentVersionOf(template, input.templateVersion);
      const own = await templateAt(ctx.db, template.id, templateVersion);
      const { content, conflicts } = mergeDraft(NEW_DRAFT, input, { own }, ctx.caller.userId);
      const row = authored(ctx, input.id);
      await ctx.db
        .insertInto('qualityRecords')
        .values({
          ...row,
          ...NEW_DRAFT,
          ...content,
          kindergartenId: template.kindergartenId,
          classId: place.id,
          templateId: template.id,
          templateVersion,
          kind: template.kind,
          status: 'draft',
          day: today,
          raterId: row.createdBy,
        })
        .execute();
      await holdRecordPhotos(ctx, row.id, NEW_DRAFT, content);
      return { ...(await readRecord(ctx, row)), conflicts };
    },
    creates: 'qualityRecords',
    again: answerAgain,
  }),

  ...write('updateQualityRecord', {
    allow: openToWrite,
    async run(ctx, { id, ...edits }, record) {
      refuseSubmitted(record);
      if (edits.completedOn !== record.completedOn)
        refuseWrongDay(edits.completedOn, todayAt(ctx, record.kindergartenId));
      const template = await openTemplate(ctx, record.kindergartenId, record.templateId);
      const sentVersion = sentVersionOf(template, edits.templateVersion);
      const own = await templateAt(ctx.db, template.id, record.templateVersion ?? sentVersion);
      const versions = {
        own,
        other: sentVersion === own.version ? own : await templateAt(ctx.db, own.id, sentVersion),
        madeOnOther: edits.templateVersion !== undefined,
      };
      const { userId } = ctx.caller;
      const { content, conflicts } = mergeDraft(record, edits, versions, userId);
      const after = { ...record, ...content };
      const start = isUnstarted(after)
        ? { templateVersion: null, raterId: null }
        : { templateVersion: own.version, raterId: record.raterId ?? userId };
      await ctx.db
        .updateTable('qualityRecords')
        .set({ ...content, ...start })
        .where('id', '=', id)
        .execute();
      await holdRecordPhotos(ctx, id, record, after);
      const saved = await readRecord(ctx, { id });
      // A pause or an end that came meanwhile spared this check only because it had been started.
      if (isUnstarted(after) && !isUnstarted(record))
        await changeSchedules(
          ctx,
          { kindergartenId: record.kindergartenId, id: record.assignmentId! },
          async () => {}
        );
      return { ...saved, conflicts };
    },
    again: answerAgain,
  }),
};
