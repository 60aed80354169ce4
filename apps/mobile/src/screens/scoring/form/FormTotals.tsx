import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import {
  averageOf,
  type Entries,
  formatFigure,
  formatPercent,
  levelTotal,
  linesOf,
  percentOf,
  pointTotal,
  unscoredIds,
} from '@sprout/core';

import { GroupChip } from './GroupChip';
import { ScoredCount } from './ScoredCount';
import { useDraftsSummary } from './useDraftState';
import type { Group, ScoredFormHandle } from './useScoredForm';

interface FormTotalsProps {
  form: ScoredFormHandle;
  children?: ReactNode;
}

/** How much of the chip before the current one stays in view. */
const PEEK = 48;

function figureOf(group: Group, entries: Entries): string | null {
  if ('items' in group) {
    const percent = percentOf(pointTotal(group.items, entries));
    return percent === null ? null : formatPercent(percent);
  }
  const average = averageOf(levelTotal(group.indicators, entries));
  return average === null ? null : formatFigure(average);
}

function totalsOf(group: Group, entries: Entries) {
  const total = linesOf(group).length;
  const scored = total - unscoredIds([group], entries).length;
  return { name: group.name, figure: figureOf(group, entries), scored, total };
}

/** The progress bar, and a chip per group that shows its running figure and jumps to it. */
export const FormTotals = ({ form, children }: FormTotalsProps) => {
  const { groups, starts, cursor, ids, jumpTo } = form;
  const totals = useDraftsSummary([form.target], ([view]) =>
    view ? groups.map(group => totalsOf(group, view.entries)) : []
  );
  const blocked = useStore(cursor, state => state.blocked);
  const current = useStore(cursor, ({ line }) =>
    starts.findLastIndex(start => start <= Math.max(line, 0))
  );

  const chips = useRef<ScrollView>(null);
  const places = useRef<number[]>([]);
  const place = useCallback((index: number, x: number) => void (places.current[index] = x), []);
  const open = useCallback((index: number) => jumpTo(starts[index] ?? 0), [jumpTo, starts]);
  useEffect(() => {
    chips.current?.scrollTo({ x: Math.max(0, (places.current[current] ?? 0) - PEEK) });
  }, [current]);

  return (
    <>
      <ScoredCount
        scored={totals.reduce((sum, { scored }) => sum + scored, 0)}
        total={ids.length}
      />
      <ScrollView
        ref={chips}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4 -mb-2 -mt-1 shrink-0 grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
        {totals.map((group, index) => (
          <GroupChip
            key={index}
            index={index}
            {...group}
            current={index === current}
            wanting={blocked && group.scored < group.total}
            onPress={open}
            onPlaced={place}
          />
        ))}
      </ScrollView>
    </>
  );
};
