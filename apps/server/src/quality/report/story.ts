import { changeBetween, formatChange, formatPercent, type Punctuality } from '@sprout/core';

import type { ChecklistProgress, PlaceProgress, ReportContent, VisitCount } from './content';

const NAMED = 3;

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const sumOf = <T>(items: readonly T[], figure: (item: T) => number): number =>
  items.reduce((sum, item) => sum + figure(item), 0);

const listed = (names: string[]): string =>
  new Intl.ListFormat('en-GB').format(
    names.length > NAMED + 1 ? [...names.slice(0, NAMED), `${names.length - NAMED} more`] : names
  );

export const gainOf = ({ first, latest }: PlaceProgress): number =>
  changeBetween(first.percent, latest.percent);

export const visitsOf = ({ checklists }: ReportContent): number =>
  sumOf(checklists, ({ kind, records }) => (kind === 'inspection' ? records : 0));

export const findingsOf = ({ counts }: ReportContent): number =>
  counts.open + counts.returned + counts.closed + counts.confirmed;

export const totalVisits = (places: readonly VisitCount[]): VisitCount => ({
  made: sumOf(places, place => place.made),
  missed: sumOf(places, place => place.missed),
  stillDue: sumOf(places, place => place.stillDue),
});

export const totalChecks = (
  places: readonly Punctuality[]
): Pick<Punctuality, 'onTime' | 'late' | 'missing' | 'excused'> => ({
  onTime: sumOf(places, place => place.onTime),
  late: sumOf(places, place => place.late),
  missing: sumOf(places, place => place.missing),
  excused: sumOf(places, place => place.excused),
});

function visitsSentence(content: ReportContent): string {
  const plans = content.checklists.flatMap(({ plan }) => plan?.places ?? []);
  const { made, missed, stillDue } = totalVisits(plans);
  const visits = visitsOf(content);
  const opening = visits === 0 ? 'We made no visits.' : `We made ${counted(visits, 'visit')}.`;
  if (plans.length === 0) return opening;
  const rest = stillDue > 0 ? `, and ${stillDue} can still be made` : '';
  return `${opening} Our plan asked for ${made + missed + stillDue}, of which we made ${made} and missed ${missed}${rest}.`;
}

function progressSentence({ name, places }: ChecklistProgress): string[] {
  const seenAgain = places.filter(place => place.records > 1).sort((a, b) => gainOf(b) - gainOf(a));
  const [best, worst] = [seenAgain[0], seenAgain.at(-1)];
  if (!best || !worst) return [];
  const journey = ({ first, latest }: PlaceProgress): string =>
    `from ${formatPercent(first.percent)} to ${formatPercent(latest.percent)}`;
  if (best === worst) return [`On “${name}”, ${best.name} went ${journey(best)}.`];
  const rose = seenAgain.filter(place => gainOf(place) > 0).length;
  const fell = seenAgain.filter(place => gainOf(place) < 0).length;
  return [
    [
      `On “${name}”, ${rose} of the ${seenAgain.length} places seen more than once ended higher than they began, and ${fell} lower.`,
      rose > 0 && `${best.name} rose most, ${journey(best)}.`,
      fell > 0 && `${worst.name} fell most, ${journey(worst)}.`,
    ]
      .filter(Boolean)
      .join(' '),
  ];
}

function checksSentence({ punctuality }: ReportContent): string[] {
  const { onTime, late, missing } = totalChecks(punctuality.classes);
  const owed = onTime + late + missing;
  return owed === 0
    ? []
    : [
        `Of ${counted(owed, 'self-check')} that fell due, ${onTime.toLocaleString('en')} came in on time, ${late} late and ${missing} not at all.`,
      ];
}

function findingsSentence(content: ReportContent): string {
  const { confirmed, returned, open, critical } = content.counts;
  const all = findingsOf(content);
  if (all === 0) return 'Nothing was found that needed action.';
  const grave = critical > 0 ? `, ${critical} of them critical,` : '';
  const found = `We found ${counted(all, 'thing')} to put right${grave} and have closed ${all - open}.`;
  return confirmed + returned === 0
    ? found
    : `${found} Of the ${confirmed + returned} that we have checked again since, ${confirmed} had stayed fixed and ${returned} had come back.`;
}

/** What happened, a paragraph each. */
export const storyOf = (content: ReportContent): string[] => [
  visitsSentence(content),
  ...content.checklists
    .filter(({ kind }, at) => kind === 'inspection' || at === 0)
    .flatMap(progressSentence)
    .slice(0, NAMED),
  ...checksSentence(content),
  findingsSentence(content),
];

/** What is still to be done, a line each. */
export function concernsOf({ counts, slipping, checklists }: ReportContent): string[] {
  const { criticalOpen, open, late } = counts;
  const weakest = checklists[0]?.weakestItems[0];
  return [
    criticalOpen > 0 &&
      `${counted(criticalOpen, 'critical finding is', 'critical findings are')} still open.`,
    open > 0 &&
      `${counted(open, 'finding is', 'findings are')} open in all, ${late || 'none'} of them past the due date.`,
    slipping.length > 0 &&
      `Slipping at the latest visit: ${listed(slipping.map(each => `${each.className} (${formatChange(changeBetween(each.best, each.latest))})`))}.`,
    weakest && `Our weakest item is “${weakest.text}”, at ${formatPercent(weakest.percent)}.`,
  ].filter(line => typeof line === 'string');
}
