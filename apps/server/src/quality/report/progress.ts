import { visitRounds, type DaySpan, type VisitCalendar } from '@sprout/core';

import type { ChecklistProgress, DatedScore, VisitCount } from './content';
import { placesFor, type Checklist } from '../dashboard/checklists';
import { figuresOf } from '../dashboard/figures';
import { countOf, spansOf, type Row } from '../dashboard/history';
import type { PlaceRow } from '../places';

export interface ReportView {
  /** It ends today at the latest. */
  period: DaySpan;
  today: string;
  places: PlaceRow[];
  calendar: VisitCalendar;
}

/** A plan counts from the checklist's first visit. A place that it is no longer for counts up to its last. */
function planOf(checklist: Checklist, view: ReportView): ChecklistProgress['plan'] {
  const { visitEvery: every, history, kind, archived } = checklist;
  const { period, today, places, calendar } = view;
  if (!every || kind !== 'inspection') return null;
  const begun = history.rows.reduce((first, { day }) => (day < first ? day : first), today);
  const span = { from: begun > period.from ? begun : period.from, to: period.to };
  const rounds = span.from <= span.to ? visitRounds(every, calendar, span) : [];
  const owed = new Set(archived ? [] : placesFor(checklist, places));

  const counted = places.flatMap(place => {
    const end = history.places.get(place.id)?.end;
    const until = owed.has(place) ? today : end ? history.rows[end - 1]!.day : '';
    const count: VisitCount = { made: 0, missed: 0, stillDue: 0 };
    const own = rounds.filter(({ from }) => from <= until);
    for (const { from, to } of own) {
      const visits = countOf(spansOf(history, [from, to], [place.id]));
      count[visits > 0 ? 'made' : to < today ? 'missed' : 'stillDue']++;
    }
    return own.length > 0 ? { name: place.name, ...count } : [];
  });
  return counted.length > 0 ? { every, places: counted } : null;
}

const dated = ({ day, percent }: Row): DatedScore => ({ day, percent });

export function progressOf(checklist: Checklist, view: ReportView): ChecklistProgress {
  const { name, kind, history } = checklist;
  const days = [view.period.from, view.period.to] as const;
  const placeIds = view.places.map(({ id }) => id);
  const { records, average, trend, weakestItems } = figuresOf(checklist, {
    days,
    placeIds,
    detailed: false,
  });
  const places = view.places.flatMap(place =>
    spansOf(history, days, [place.id]).map(span => ({
      name: place.name,
      records: countOf([span]),
      first: dated(history.rows[span.first]!),
      latest: dated(history.rows[span.end - 1]!),
    }))
  );
  return {
    name,
    kind,
    records,
    average,
    trend,
    weakestItems,
    places,
    plan: planOf(checklist, view),
  };
}
