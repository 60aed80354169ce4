import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { formatChange, formatFigure, type SummaryFigures } from '@sprout/core';

import { type ClassRowsProps, countText } from './ClassRows';

interface ClassTableProps extends ClassRowsProps {
  label: string;
  overall: SummaryFigures;
}

const FIRST = 'w-44 justify-center pr-3';
const CELL = 'w-24 grow flex-row flex-wrap content-center items-baseline gap-x-1.5 pr-3';

/** A row for each class and a column for each domain, for a laptop's width. */
export const ClassTable = ({ label, classes, overall, onOpen }: ClassTableProps) => {
  const domains = overall.domainScores;
  const headings = ['Submitted', ...domains.map(({ name }) => name), 'Change since'];

  const row = (key: string, name: ReactNode, figures: SummaryFigures, compared = true) => (
    <View key={key} role="row" className="min-h-12 flex-row border-t border-line">
      <View role="rowheader" className={FIRST}>
        {name}
      </View>
      <View role="cell" className={CELL}>
        <Text>{countText(figures)}</Text>
      </View>
      {domains.map(({ domainId }) => {
        const { avg = null, change = null } =
          figures.domainScores.find(each => each.domainId === domainId) ?? {};
        return (
          <View key={domainId} role="cell" className={CELL}>
            <Text variant="strong">{formatFigure(avg)}</Text>
            {compared && change !== null && (
              <Text variant="caption" color={change > 0 ? 'high' : 'muted'}>
                {formatChange(change)}
              </Text>
            )}
          </View>
        );
      })}
      <View role="cell" className={CELL}>
        <Text variant="caption">
          {(compared && figures.domainScores.length > 0 && figures.previousTerm) || '–'}
        </Text>
      </View>
    </View>
  );

  return (
    <Card bare className="rounded-xl px-3.5">
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        <View role="table" aria-label={label} className="grow">
          <View role="row" className="flex-row py-2.5">
            {['Class', ...headings].map((heading, at) => (
              <View key={at} role="columnheader" className={at === 0 ? FIRST : CELL}>
                <Text variant="label" color="muted">
                  {heading}
                </Text>
              </View>
            ))}
          </View>
          {classes.map(each =>
            row(
              each.classId,
              <Pressable
                role="button"
                onPress={() => onOpen(each.classId)}
                className="min-h-11 justify-center active:opacity-60"
              >
                <Text variant="strong" color="action">
                  {each.className}
                </Text>
              </Pressable>,
              each,
              // A child or two on another framework are not the class that used it before.
              each.ownFramework !== false
            )
          )}
          {classes.length > 1 && row('all', <Text variant="strong">Together</Text>, overall)}
        </View>
      </ScrollView>
    </Card>
  );
};
