import { useMemo, useState } from 'react';

import { QueryView, Screen } from '@/components/common';
import { RoundPickers } from '@/components/reports/RoundPickers';
import { Segmented } from '@/components/ui';
import type { Round } from '@/hooks/useRound';
import { dotted } from '@/utils/wording';

import { ByChild } from './ByChild';
import { ByIndicator } from './ByIndicator';
import { useVersions } from './useVersions';
import { usePupils } from '../assessment/usePupils';

interface ClassRoundProps {
  round: Round;
}

const VIEWS = [
  { value: 'child', label: 'By child' },
  { value: 'indicator', label: 'By indicator' },
] as const;

/** Two ways through the same drafts. */
export const ClassRound = ({ round }: ClassRoundProps) => {
  const [view, setView] = useState<'child' | 'indicator'>('child');
  const query = usePupils(round);
  const { data: pupils, partial, refetch } = query;
  const versions = useVersions(round.framework, pupils ?? []);
  const tabs = useMemo(() => <Segmented options={VIEWS} value={view} onChange={setView} />, [view]);

  if (pupils?.length) {
    return view === 'child' ? (
      <ByChild {...{ round, pupils, versions, tabs, partial }} onRefresh={refetch} />
    ) : (
      <ByIndicator {...{ round, pupils, versions, tabs }} onDone={setView} />
    );
  }
  return (
    <Screen title={round.schoolClass.name} subtitle={dotted('Assessments', round.term.name)}>
      <RoundPickers round={round} />
      <QueryView
        query={query}
        empty={{
          icon: 'people-outline',
          title: 'No children to assess',
          message: 'Add children to the class, or choose another term.',
        }}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
};
