import { type ReactNode, useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/common';
import { Text } from '@/components/ui';
import { linesOf } from '@sprout/core';

import { AttentionNotice } from './AttentionNotice';
import { FormTotals } from './FormTotals';
import { LineList } from './LineList';
import { MissingNotice } from './MissingNotice';
import { SaveState } from './SaveState';
import type { Group, ScoredFormHandle } from './useScoredForm';

interface ScoredFormProps<G extends Group> {
  form: ScoredFormHandle<G>;
  title: string;
  subtitle: string;
  /** Draws a group's line, by its place in that group. */
  renderLine: (group: G, place: number) => ReactNode;
  /** Drawn before the groups' chips. */
  chips?: ReactNode;
  /** Above the first line and below the last. */
  intro?: ReactNode;
  outro?: ReactNode;
  /** Pinned at the bottom. */
  buttons: ReactNode;
}

/** The screen that inspections, self-checks and assessments share. */
export const ScoredForm = <G extends Group>({
  form,
  title,
  subtitle,
  renderLine,
  chips,
  intro,
  outro,
  buttons,
}: ScoredFormProps<G>) => {
  const { target, groups, starts, ids, list, follow, cursor } = form;
  const blocked = useStore(cursor, state => state.blocked);
  const targets = useMemo(() => [target], [target]);

  const renderRow = useCallback(
    (line: number) => {
      const index = starts.findLastIndex(start => start <= line);
      const group = groups[index];
      const place = line - (starts[index] ?? 0);
      const lines: readonly { text: string; subgroup?: string }[] = group ? linesOf(group) : [];
      const subgroup = lines[place]?.subgroup;
      return (
        group && (
          <>
            {place === 0 && (
              <Text role="heading" aria-level={2} variant="overline" className="px-1 pb-0.5 pt-2.5">
                {group.name}
              </Text>
            )}
            {!!subgroup && subgroup !== lines[place - 1]?.subgroup && (
              <Text
                role="heading"
                aria-level={3}
                variant="label"
                color="muted"
                className="px-1 pt-1.5"
              >
                {subgroup}
              </Text>
            )}
            {renderLine(group, place)}
          </>
        )
      );
    },
    [groups, starts, renderLine]
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      scroll={false}
      action={<SaveState targets={targets} />}
      toolbar={<FormTotals form={form}>{chips}</FormTotals>}
      footer={
        <>
          <AttentionNotice targets={targets} />
          {blocked && <MissingNotice form={form} />}
          {buttons}
        </>
      }
    >
      <LineList
        ref={list}
        ids={ids}
        renderLine={renderRow}
        header={intro}
        footer={outro}
        onTopLine={follow}
      />
    </Screen>
  );
};
