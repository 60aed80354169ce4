import { fieldsOf, RECORD_FIELDS, type SomeFields } from './record-fields';
import { entriesOf } from './wire-scores';
import type { AssessmentScore } from '../contract/assessments';
import type { Seen } from '../contract/conflicts';
import type { QualityScore } from '../contract/quality';
import { ApiError } from '../errors';

/** An assessment or a quality record, as the API answers it. */
export interface ScoredRecord extends SomeFields {
  scores: readonly (AssessmentScore | QualityScore)[];
  reopenings: number;
}

/** FNV-1a in 64 bits, over UTF-16 units. It tells honest versions apart, and guards no secret. */
function digestOf(text: string): string {
  let hash = 0xcbf29ce484222325n;
  for (let at = 0; at < text.length; at++) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(text.charCodeAt(at))) * 0x100000001b3n);
  }
  return hash.toString(16);
}

/** Names a record's state. The order of its lines, and of a line's photos, makes no difference. */
export function seenOf(record: ScoredRecord): Seen {
  const { reopenings } = record;
  const lines = Array.from(entriesOf(record.scores), ([id, { mark, note, photoUrls }]) =>
    JSON.stringify([id, mark, note, [...photoUrls].sort()])
  );
  // The first Submit sets the day, so only in a correction is it something that anybody saw.
  const fields = fieldsOf(reopenings > 0 ? record : { ...record, completedOn: null });
  const content = [lines.sort(), RECORD_FIELDS.map(name => fields[name])];
  return { reopenings, digest: digestOf(JSON.stringify(content)) };
}

const unseen = (message: string): ApiError =>
  new ApiError('wrong_state', message, { fields: { seen: message } });

/**
 * Refuses a Submit whose sender saw something other than the record now holds, or saw it before it
 * was last reopened. Finding it submitted already, with the very content that was seen, is no fault.
 */
export function refuseUnseen(
  seen: Seen | undefined,
  record: ScoredRecord & { status: 'draft' | 'submitted' }
): void {
  if (!seen) return;
  if (record.status === 'draft' && seen.reopenings !== record.reopenings)
    throw unseen('This was submitted and reopened after you last saw it');
  if (seen.digest !== seenOf({ ...record, reopenings: seen.reopenings }).digest)
    throw unseen('Somebody changed this after you last saw it');
}
