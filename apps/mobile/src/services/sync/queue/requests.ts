import {
  type Api,
  ApiError,
  type Assessment,
  assessmentEditOf,
  type CallOptions,
  type OperationName,
  qualityEditOf,
  type QualityRecord,
  qualityScoresOf,
  RECORD_FIELDS,
  type Report,
  type ScoreConflict,
  type Seen,
  seenOf,
} from '@sprout/core';

import type {
  AssessmentTarget,
  Changes,
  Conflict,
  Draft,
  QualityTarget,
  ScoredDraft,
} from './draft';
import type { Acceptance } from './sending-steps';
import { storedContent, valueAt } from './view';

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
  const content = storedContent(record);
  return conflicts.map(({ indicatorId, itemId, field, reason, sent }) => {
    const spot = { id: indicatorId ?? itemId ?? null, field };
    return { ...spot, reason, sent, stored: valueAt(content, spot) };
  });
}

const fieldEditsOf = (changes: Changes): object =>
  RECORD_FIELDS.reduce((edits, name) => {
    const change = changes[name];
    return change ? { ...edits, [name]: change.to, [`${name}Was`]: change.was } : edits;
  }, {});

/** A Submit that an earlier release queued names nothing. */
function seenIn({ seen }: ScoredDraft): Seen | undefined {
  if (!seen) return undefined;
  const { entries, fields, reopenings } = seen;
  return seenOf({ scores: qualityScoresOf(new Map(entries)), ...fields, reopenings });
}

/** A repeated request is answered with nothing if its record has since been deleted. */
function existing<Saved>(saved: Saved | undefined): Saved {
  if (saved === undefined) throw new ApiError('not_found', 'Somebody has discarded this draft.');
  return saved;
}

async function sendAssessment(
  api: Api,
  draft: ScoredDraft,
  { childId, frameworkId, term, termId, version }: AssessmentTarget,
  { key, step, changes }: Frozen
): Promise<Answer> {
  const options: CallOptions = { idempotencyKey: key };
  const id = draft.serverId ?? key;
  if (step === 'submit') {
    const input = { id, seen: seenIn(draft) };
    return { serverId: id, conflicts: [], report: await api.submitAssessment(input, options) };
  }
  const edits = { id, scores: changes.edits.map(assessmentEditOf), ...fieldEditsOf(changes) };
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
  draft: ScoredDraft,
  { recordId: id, templateId, classId, version: templateVersion }: QualityTarget,
  { key, step, changes }: Frozen
): Promise<Answer> {
  const options: CallOptions = { idempotencyKey: key };
  if (step === 'submit') {
    const input = { id, completedOn: draft.completedOn ?? undefined, seen: seenIn(draft) };
    const { record } = existing(await api.submitQualityRecord(input, options));
    return { serverId: id, conflicts: [], record };
  }
  const edits = { scores: changes.edits.map(qualityEditOf), ...fieldEditsOf(changes) };
  const { conflicts, ...record } = existing(
    await (step === 'create'
      ? api.createQualityRecord({ id, templateId, classId, templateVersion }, options)
      : api.updateQualityRecord({ id, templateVersion, ...edits }, options))
  );
  return { serverId: id, conflicts: conflictsIn(record, conflicts), record };
}

const WRITES = {
  assessment: {
    create: 'createAssessment',
    update: 'updateAssessment',
    submit: 'submitAssessment',
  },
  quality: {
    create: 'createQualityRecord',
    update: 'updateQualityRecord',
    submit: 'submitQualityRecord',
  },
} as const;

/** The operation that carries a draft's frozen request. */
export const writeOf = (draft: Draft): OperationName =>
  draft.kind === 'observation'
    ? 'createObservation'
    : WRITES[draft.target.kind][draft.frozen?.step ?? 'update'];

/** Sends a draft's frozen request. */
export async function sendFrozen(api: Api, draft: Draft): Promise<Answer> {
  if (!draft.frozen) throw new Error('Only a frozen request is sent');
  if (draft.kind === 'observation') {
    const { id, childId } = draft.target;
    const options = { idempotencyKey: draft.frozen.key };
    const { otherChildIds: alsoFor = [], sharedWithFamily, ...content } = draft.content;
    const extras = {
      ...(alsoFor.length > 0 && { alsoFor }),
      ...(sharedWithFamily && { sharedWithFamily }),
    };
    await api.createObservation({ id, childId, ...content, ...extras }, options);
    return { serverId: id, conflicts: [] };
  }
  return draft.target.kind === 'assessment'
    ? sendAssessment(api, draft, draft.target, draft.frozen)
    : sendQuality(api, draft, draft.target, draft.frozen);
}
