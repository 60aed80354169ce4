import { shortDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import type { GrowthBook, Observation, OutputOf, Report } from '@sprout/core';

export type BookContent = OutputOf<'getGrowthBookContent'>;

/** A page with its record, which is null once that has been deleted. */
export type BookPage = { refId: string; withheld?: boolean } & (
  { kind: 'report'; record: Report | null } | { kind: 'observation'; record: Observation | null }
);

/** A listed book names all its pages, and this many full ones still fit the device's cache. */
export const BOOKS_PER_PAGE = 20;

export const REMOVED = 'Item removed';

export type PageRef = Pick<BookPage, 'kind' | 'refId'>;

export const refOf = ({ kind, refId }: PageRef): PageRef => ({ kind, refId });

export const pageKey = ({ kind, refId }: PageRef): string => `${kind} ${refId}`;

export function pagesOf({ book, reports, observations }: BookContent): BookPage[] {
  const reportsById = new Map(reports.map(report => [report.id, report]));
  const observationsById = new Map(observations.map(each => [each.id, each]));
  return book.items.map(({ kind, refId, withheld }) =>
    kind === 'report'
      ? { kind, refId, withheld, record: reportsById.get(refId) ?? null }
      : { kind, refId, withheld, record: observationsById.get(refId) ?? null }
  );
}

/** Why the family's book lacks a page, if it does. */
export function withheldNote(page: BookPage): string | undefined {
  if (!page.record) return page.withheld ? 'The family never had this page' : undefined;
  if (page.kind === 'report')
    return page.record.releasedAt === null
      ? 'Hidden from the family until it is released'
      : undefined;
  const { type, sharedWithFamily, authorName } = page.record;
  return type === 'home' && !sharedWithFamily
    ? `Of the family, only ${authorName} sees this page`
    : undefined;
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
    return {
      title: page.record.term,
      subtitle: dotted('Report', shortDay(page.record.createdAt), withheldNote(page)),
    };
  }
  const { text, photoUrls, observedOn, type } = page.record;
  return {
    title: excerptOf(text) || 'Without a note',
    subtitle: dotted(
      shortDay(observedOn),
      type === 'home' && 'At home',
      photoUrls.length > 0 && countOf(photoUrls.length, 'photo'),
      withheldNote(page)
    ),
  };
}

export const summaryOf = ({ items, publishedAt }: GrowthBook): string =>
  dotted(countOf(items.length, 'page'), publishedAt && `Published ${shortDay(publishedAt)}`);

export const hasCorrection = ({ items }: GrowthBook): boolean =>
  items.some(page => page.correctionId);
