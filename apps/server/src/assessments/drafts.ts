import { badField, noAccess, wrongState, type OutputOf, type ParsedInputOf } from '@sprout/core';

import { settleFit } from './fit';
import { EMPTY_DRAFT, mergeDraft, type DraftEdits } from './merge';
import { refuseBadPicks } from './picks';
import { classInTerm } from './roll';
import {
  findAlias,
  lockAssessmentsOf,
  openAssessment,
  openFramework,
  openToChange,
  readAssessment,
  type AssessmentRow,
} from './store';
import { frameworkVersions, indicatorIdsOf } from './versions';
import { can, open, type Located } from '../access';
import { holdsWorkOfOthers } from '../db/authorship';
import { fromJson } from '../db/tables/common';
import { frameworkAt } from '../forms/versions';
import { audit } from '../kernel/audit';
import { authored, type Context, type WriteContext } from '../kernel/context';
import { write, type Receipt } from '../kernel/handler';
import { demandAuthor, refuseLateDeletion } from '../kernel/own-deletion';
import { forgetConflicts } from '../kernel/receipts';
import { refuseArchived } from '../roster/guards';
import { findOrAddTerm } from '../terms/store';

type Saved = OutputOf<'updateAssessment'>;

function refuseSubmitted({ status }: AssessmentRow): void {
  if (status === 'submitted') throw wrongState('This assessment has already been submitted');
}

function firstUnknown({ scores = [] }: DraftEdits, indicatorIds: readonly string[]): number {
  const known = new Set(indicatorIds);
  return scores.findIndex(score => !known.has(score.indicatorId));
}

function refuseUnknown(edits: DraftEdits, indicatorIds: readonly string[]): void {
  const at = firstUnknown(edits, indicatorIds);
  if (at >= 0) throw badField(`scores.${at}.indicatorId`, 'Is not an indicator of this framework');
}

async function savedAgain(ctx: Context, { id, conflicts }: Receipt): Promise<Saved> {
  return { ...(await readAssessment(ctx.db, (await openAssessment(ctx, id)).id)), conflicts };
}

async function editDraft(
  { db, caller }: WriteContext,
  draft: AssessmentRow,
  edits: DraftEdits
): Promise<Saved> {
  refuseSubmitted(draft);
  const onForm = indicatorIdsOf(await frameworkAt(db, draft.frameworkId, draft.frameworkVersion));
  // An indicator of another version is a conflict for the sender to see. One of no version is a mistake.
  if (firstUnknown(edits, onForm) >= 0)
    refuseUnknown(edits, (await frameworkVersions(db, draft.frameworkId)).flatMap(indicatorIdsOf));
  await refuseBadPicks(db, draft, edits, onForm);

  const { content, conflicts } = mergeDraft(draft, edits, onForm, caller.userId);
  await db.updateTable('assessments').set(content).where('id', '=', draft.id).execute();
  return { ...(await readAssessment(db, draft.id)), conflicts };
}

interface Subject {
  child: Located<'children'>;
  framework: Located<'forms'>;
}

async function startDraft(
  ctx: WriteContext,
  input: ParsedInputOf<'createAssessment'>,
  { child, framework }: Subject,
  termId: string
): Promise<Saved> {
  refuseArchived(child, 'child');
  refuseArchived(await open(ctx, 'classes', child.classId), 'class');
  refuseArchived(framework, 'framework');
  const { frameworkVersion = framework.version } = input;
  const form = await frameworkAt(ctx.db, framework.id, frameworkVersion);
  const onForm = indicatorIdsOf(form);
  refuseUnknown(input, onForm);
  await refuseBadPicks(ctx.db, { ...EMPTY_DRAFT, childId: child.id }, input, onForm);

  const { content, conflicts } = mergeDraft(EMPTY_DRAFT, input, onForm, ctx.caller.userId);
  const classId = await classInTerm(ctx, child, termId);
  const row: AssessmentRow = {
    ...authored(ctx, input.id),
    childId: child.id,
    classId,
    frameworkId: framework.id,
    frameworkVersion,
    termId,
    ...content,
    status: 'draft',
    submittedAt: null,
    everSubmitted: 0,
    reopenings: 0,
    fit: await settleFit(ctx, form, { classId, termId }),
    returnNote: null,
  };
  await ctx.db.insertInto('assessments').values(row).execute();
  return { ...(await readAssessment(ctx.db, row.id)), conflicts };
}

export const draftHandlers = {
  ...write('createAssessment', {
    async allow(ctx, { childId, frameworkId }): Promise<Subject> {
      await lockAssessmentsOf(ctx.db, childId);
      const child = await open(ctx, 'children', childId, 'assessment.write');
      return { child, framework: await openFramework(ctx, frameworkId, child.kindergartenId) };
    },
    async run(ctx, input, subject) {
      const { db, caller } = ctx;
      const { child, framework } = subject;
      const alias = input.id === undefined ? undefined : await findAlias(db, input.id);
      if (alias) {
        if (alias.createdBy !== caller.userId) throw wrongState('That id is taken');
        return savedAgain(ctx, { id: alias.assessmentId, conflicts: [] });
      }
      if ((input.frameworkVersion ?? 1) > framework.version)
        throw badField('frameworkVersion', `There is no version ${input.frameworkVersion}`);

      const term = await findOrAddTerm(ctx, child.kindergartenId, input);
      const existing = await db
        .selectFrom('assessments')
        .selectAll()
        .where('childId', '=', child.id)
        .where('frameworkId', '=', framework.id)
        .where('termId', '=', term.id)
        .executeTakeFirst();
      if (!existing) return startDraft(ctx, input, subject, term.id);

      const saved = await editDraft(ctx, existing, input);
      if (input.id !== undefined) {
        await db
          .insertInto('assessmentAliases')
          .values({ id: input.id, assessmentId: existing.id, createdBy: caller.userId })
          .execute();
      }
      return saved;
    },
    creates: 'assessments',
    again: savedAgain,
  }),

  ...write('updateAssessment', {
    allow: (ctx, { id }) => openToChange(ctx, id, 'assessment.write'),
    run: (ctx, edits, draft) => editDraft(ctx, draft, edits),
    again: savedAgain,
  }),

  ...write('deleteAssessment', {
    allow: (ctx, { id }) => openToChange(ctx, id, 'assessment.write'),
    async run(ctx, _input, draft) {
      refuseSubmitted(draft);
      if (!can(ctx.caller, 'draft.discardAny', draft.scope)) {
        demandAuthor(ctx, draft);
        if (holdsWorkOfOthers(fromJson(draft.authorship), ctx.caller.userId)) throw noAccess();
        refuseLateDeletion(ctx, draft);
      }
      await ctx.db.deleteFrom('assessments').where('id', '=', draft.id).execute();
      await forgetConflicts(ctx.db, [draft.id]);
      ctx.afterCommit.push(ctx.services.database.scrub);
      await audit(ctx, draft.scope.kindergartenId, 'assessment.discard', draft.id, draft.childId);
    },
  }),
};
