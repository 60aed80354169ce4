import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type BookPage, captionOf, pageKey } from '@/components/books/pages';
import { QueryView } from '@/components/common';
import { ShowMore } from '@/components/common/ShowMore';
import { Button, Card, CheckRow, DateField, RowGroup, Text, Titled } from '@/components/ui';
import { textBasis } from '@/config/text-room';
import { usePagedList, useWholeList } from '@/hooks/useApiList';
import { useMembership } from '@/store/session';
import { dayIn } from '@/utils/dates';
import { LIMITS } from '@sprout/core';

import type { DateRange } from './useDateRange';

interface PageChoiceProps {
  childId: string;
  range: DateRange;
  pages: readonly BookPage[];
  onChange: (pages: BookPage[]) => void;
  /** Goes above the dates. */
  children: ReactNode;
}

export const PageChoice = ({ childId, range, pages, onChange, children }: PageChoiceProps) => {
  const { timeZone } = useMembership();
  const { from, to } = range.bounds;
  const reports = useWholeList('listReports', { childId });
  const observations = usePagedList('listObservations', {
    childId,
    from,
    to,
    limit: LIMITS.bookPages,
  });

  const reportPages = (reports.data ?? [])
    .filter(({ createdAt }) => {
      const day = dayIn(timeZone, Date.parse(createdAt));
      return day >= (from ?? day) && day <= (to ?? day);
    })
    .map((record): BookPage => ({ kind: 'report', refId: record.id, record }));
  const observationPages = (observations.data ?? []).map((record): BookPage => ({
    kind: 'observation',
    refId: record.id,
    record,
  }));
  const ticked = new Set(pages.map(pageKey));
  const listed = new Set([...reportPages, ...observationPages].map(pageKey));
  const unlisted = pages.filter(page => !listed.has(pageKey(page)));

  const tickAll = (offered: BookPage[], what: string) => {
    const lacking = offered.filter(page => !ticked.has(pageKey(page)));
    const keys = new Set(offered.map(pageKey));
    const title = lacking.length > 0 ? 'Select all' : 'Clear';
    return (
      offered.length > 1 && (
        <Button
          compact
          variant="plain"
          title={title}
          label={`${title} ${what}`}
          // The lists are newest first, and a book reads from the oldest.
          onPress={() =>
            onChange(
              lacking.length > 0
                ? [...pages, ...[...lacking].reverse()]
                : pages.filter(page => !keys.has(pageKey(page)))
            )
          }
        />
      )
    );
  };

  const ticks = (offered: BookPage[]) =>
    offered.length === 0 ? (
      <Card>
        <Text color="muted">None between these dates.</Text>
      </Card>
    ) : (
      <RowGroup>
        {offered.map(page => (
          <CheckRow
            key={pageKey(page)}
            {...captionOf(page)}
            checked={ticked.has(pageKey(page))}
            onChange={on =>
              onChange(
                on ? [...pages, page] : pages.filter(each => pageKey(each) !== pageKey(page))
              )
            }
          />
        ))}
      </RowGroup>
    );

  return (
    <>
      <Card bare className="gap-4 rounded-xl p-3.5">
        {children}
        <View className="flex-row flex-wrap gap-2.5">
          <View className="shrink grow" style={textBasis(9)}>
            <DateField label="From" value={range.from} max={to} onChange={range.setFrom} />
          </View>
          <View className="shrink grow" style={textBasis(9)}>
            <DateField
              label="To"
              value={range.to}
              min={from}
              onChange={range.setTo}
              error={from && to && to < from ? 'Cannot be before the start' : undefined}
            />
          </View>
        </View>
      </Card>
      <Titled title="Reports" action={tickAll(reportPages, 'reports')}>
        <QueryView query={reports}>{() => ticks(reportPages)}</QueryView>
      </Titled>
      <Titled title="Observations" action={tickAll(observationPages, 'observations')}>
        <QueryView query={observations}>{() => ticks(observationPages)}</QueryView>
        <ShowMore query={observations} />
      </Titled>
      {unlisted.length > 0 && <Titled title="Also in this book">{ticks(unlisted)}</Titled>}
    </>
  );
};
