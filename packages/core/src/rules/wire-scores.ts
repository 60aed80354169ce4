import type { Entries, EntryEdit, Mark } from './entries';
import type { AssessmentScore, AssessmentScoreEdit } from '../contract/assessments';
import type { QualityScore, QualityScoreEdit } from '../contract/quality';

// Translates between the API's two kinds of score and the entries that the rules work on.

const idOf = (score: { indicatorId: string } | { itemId: string }): string =>
  'itemId' in score ? score.itemId : score.indicatorId;

const valueOf = (mark: Mark): number | null => (typeof mark === 'number' ? mark : null);

const noteOf = (note: string | null | undefined): string | undefined => (note === null ? '' : note);

export const entriesOf = (scores: readonly (AssessmentScore | QualityScore)[]): Entries =>
  new Map(
    scores.map(score => {
      const {
        value,
        note = '',
        notApplicable,
        photoUrls = [],
      }: Omit<QualityScore, 'itemId'> = score;
      return [idOf(score), { mark: notApplicable ? 'notApplicable' : value, note, photoUrls }];
    })
  );

export function entryEditOf(edit: AssessmentScoreEdit | QualityScoreEdit): EntryEdit {
  const sent: Omit<QualityScoreEdit, 'itemId'> = edit;
  return {
    id: idOf(edit),
    to: {
      mark: sent.notApplicable ? 'notApplicable' : sent.value,
      note: noteOf(sent.note),
      photoUrls: sent.photoUrls,
    },
    was: { mark: sent.was, note: noteOf(sent.noteWas), photoUrls: sent.photoUrlsWas },
  };
}

export const assessmentScoresOf = (entries: Entries): AssessmentScore[] =>
  Array.from(entries, ([indicatorId, { mark, note }]) => ({
    indicatorId,
    value: valueOf(mark),
    ...(note !== '' && { note }),
  }));

export const qualityScoresOf = (entries: Entries): QualityScore[] =>
  Array.from(entries, ([itemId, { mark, note, photoUrls }]) => ({
    itemId,
    value: valueOf(mark),
    ...(mark === 'notApplicable' && { notApplicable: true as const }),
    ...(note !== '' && { note }),
    ...(photoUrls.length > 0 && { photoUrls: [...photoUrls] }),
  }));

export const assessmentEditOf = ({ id, to, was }: EntryEdit): AssessmentScoreEdit => ({
  indicatorId: id,
  value: to.mark === undefined ? undefined : valueOf(to.mark),
  was: was.mark === undefined ? undefined : valueOf(was.mark),
  note: to.note,
  noteWas: was.note,
});

export const qualityEditOf = ({ id, to, was }: EntryEdit): QualityScoreEdit => ({
  itemId: id,
  ...(to.mark === 'notApplicable' ? { notApplicable: true } : { value: to.mark }),
  was: was.mark,
  note: to.note,
  noteWas: was.note,
  photoUrls: to.photoUrls && [...to.photoUrls],
  photoUrlsWas: was.photoUrls && [...was.photoUrls],
});
