import type { ActionItem, OutputOf, SlippingPlace, TemplateFigures } from '@sprout/core';

import type { FileSource } from '../../files/file-store';

export interface DatedScore {
  day: string;
  percent: number;
}

export interface PlaceProgress {
  name: string;
  records: number;
  first: DatedScore;
  latest: DatedScore;
}

/** Of the months or terms that each asked for a visit to a place. */
export interface VisitCount {
  made: number;
  missed: number;
  /** Not made yet, in a month or term that is still running. */
  stillDue: number;
}

export interface ChecklistProgress extends Pick<
  TemplateFigures,
  'name' | 'kind' | 'records' | 'average' | 'trend' | 'weakestItems'
> {
  places: PlaceProgress[];
  /** Null unless the checklist asks for regular visits. */
  plan: { every: 'month' | 'term'; places: (VisitCount & { name: string })[] } | null;
}

/** Where a finding stands today. One that is `closed` waits for a record to confirm it. */
export type Standing = 'open' | 'returned' | 'closed' | 'confirmed';

export interface Finding extends ActionItem {
  proof: FileSource | null;
}

export const standingOf = ({
  status,
  outcome,
}: Pick<ActionItem, 'status' | 'outcome'>): Standing =>
  status === 'open' ? 'open' : (outcome ?? 'closed');

/** All that the self-evaluation report prints. None of it comes from a child's records. */
export interface ReportContent {
  kindergartenName: string;
  from: string | undefined;
  to: string;
  today: string;
  withoutPhotosAndNotes: boolean;
  /** Inspections first, and of a kind the most used. */
  checklists: ChecklistProgress[];
  slipping: SlippingPlace[];
  punctuality: OutputOf<'getPunctuality'>;
  /** Of all the period's findings, listed or not. */
  counts: Record<Standing | 'late' | 'critical' | 'criticalOpen', number>;
  findings: { place: string; items: Finding[] }[];
}
