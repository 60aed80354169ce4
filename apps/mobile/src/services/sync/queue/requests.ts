import {
  type Api,
  ApiError,
  type Assessment,
  assessmentEditOf,
  type CallOptions,
  EMPTY_ENTRY,
  entriesOf,
  fieldsOf,
  qualityEditOf,
  type QualityRecord,
  type Report,
  type ScoreConflict,
} from '@sprout/core';

import type { AssessmentTarget, Conflict, Draft, QualityTarget, ScoredDraft } from './draft';
import type { Acceptance } from './sending-steps';

/** What the server now holds, for the cache. */
export interface Answered {
  assessment?: Assessment;
  report?: Report;
  record?: QualityRecord;
}

export type Answer = Acceptance & Answered;

type Frozen = NonNullable<ScoredDraft['frozen']>;

/** A repeated request is answered with its first conflicts, whose values may have changed again. */
function conflictsIn(record: Assessment | QualityRecord, conflicts: ScoreConflict[]): Conflict[] {
  const entries = entriesOf(record.scores);
  return conflicts.map(({ indicatorId, itemId, field, reason, sent }) => {
    const id = indicatorId ?? itemId ?? null;
    const { mark, note } = entries.get(id ?? '') ?? EMPTY_ENTRY;
    return { id, field, reason, sent, stored: { ...fieldsOf(record), score: mark, note }[field] };
  });
}

/** A repeated request is answered with nothing if its record has since been deleted. */
function existing<Saved>(saved: Saved | undefined): Saved {
  if (saved === undefined) throw new ApiError('not_found', 'Somebody has discarded this draft.');
  return saved;
}

async function sendAssessment(
  api: Api,
  { serverId }: ScoredDraft,
  { childId, frameworkId, term, termId, version }: AssessmentTarget,
  { key, step, changes }: Frozen
): Promise<Answer> {
  const options: CallOptions = { idempotencyKey: key };
  const id = serverId ?? key;
  if (step === 'submit') {
    return { serverId: id, conflicts: [], report: await api.submitAssessment({ id }, options) };
  }
  const edits = {
    id,
    scores: changes.edits.map(assessmentEditOf),
    comment: changes.comment?.to,
    commentWas: changes.comment?.was,
  };
  const place = { childId, frameworkId, term, termId, frameworkVersion: version };
  const { conflicts, ...assessment } = existing(
    await (step === 'create'
      ? api.createAssessment({ ...edits, ...place }, options)
      : api.updateAssessment(edits, options))
  );
  return { serverId: assessment.id, conflicts: conflictsIn(assessment, conflicts), assessment };
}

async function sendQuality(
  api: Api,
  { completedOn }: ScoredDraft,
  { recordId: id, templateId, classId, version: templateVersion }: QualityTarget,
  { key, step, changes }: Frozen
): Promise<Answer> {
  const options: CallOptions = { idempotencyKey: key };
  if (step === 'submit') {
    const input = { id, completedOn: completedOn ?? undefined };
    const { record } = existing(await api.submitQualityRecord(input, options));
    return { serverId: id, conflicts: [], record };
  }
  const scores = changes.edits.map(qualityEditOf);
  const { conflicts, ...record } = existing(
    await (step === 'create'
      ? api.createQualityRecord({ id, templateId, classId, templateVersion }, options)
      : api.updateQualityRecord({ id, templateVersion, scores }, options))
  );
  return { serverId: id, conflicts: conflictsIn(record, conflicts), record };
}

/** Sends a draft's frozen request. */
export async function sendFrozen(api: Api, draft: Draft): Promise<Answer> {
  if (!draft.frozen) throw new Error('Only a frozen request is sent');
  if (draft.kind === 'observation') {
    const { id, childId } = draft.target;
    const options = { idempotencyKey: draft.frozen.key };
    await api.createObservation({ id, childId, ...draft.content }, options);
    return { serverId: id, conflicts: [] };
  }
  return draft.target.kind === 'assessment'
    ? sendAssessment(api, draft, draft.target, draft.frozen)
    : sendQuality(api, draft, draft.target, draft.frozen);
}
