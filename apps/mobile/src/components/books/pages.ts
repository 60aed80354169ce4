import { shortDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import type { GrowthBook, Observation, OutputOf, Report } from '@sprout/core';

export type BookContent = OutputOf<'getGrowthBookContent'>;

/** A page with its record, which is null once that has been deleted. */
export type BookPage = { refId: string } & (
  { kind: 'report'; record: Report | null } | { kind: 'observation'; record: Observation | null }
);

export const REMOVED = 'Item removed';

export const pageKey = ({ kind, refId }: BookPage): string => `${kind} ${refId}`;

export function pagesOf({ book, reports, observations }: BookContent): BookPage[] {
  const reportsById = new Map(reports.map(report => [report.id, report]));
  const observationsById = new Map(observations.map(each => [each.id, each]));
  return book.items.map(({ kind, refId }) =>
    kind === 'report'
      ? { kind, refId, record: reportsById.get(refId) ?? null }
      : { kind, refId, record: observationsById.get(refId) ?? null }
  );
}

const EXCERPT = /^.{0,90}/su;

export function excerptOf(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ');
  const start = EXCERPT.exec(line)?.[0] ?? '';
  return start === line ? line : `${start}…`;
}

/** How a page is named in a list. */
export function captionOf(page: BookPage): { title: string; subtitle: string } {
  if (!page.record) return { title: REMOVED, subtitle: `A deleted ${page.kind}` };
  if (page.kind === 'report') {
    return { title: page.record.term, subtitle: dotted('Report', shortDay(page.record.createdAt)) };
  }
  const { text, photoUrls, observedOn, type } = page.record;
  return {
    title: excerptOf(text) || 'Without a note',
    subtitle: dotted(
      shortDay(observedOn),
      type === 'home' && 'At home',
      photoUrls.length > 0 && countOf(photoUrls.length, 'photo')
    ),
  };
}

export const summaryOf = ({ items, publishedAt }: GrowthBook): string =>
  dotted(countOf(items.length, 'page'), publishedAt && `Published ${shortDay(publishedAt)}`);
