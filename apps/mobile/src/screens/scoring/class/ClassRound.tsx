import { useMemo, useState } from 'react';

import { QueryView, Screen } from '@/components/common';
import { RoundPickers } from '@/components/reports/RoundPickers';
import { Segmented } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import type { Round } from '@/hooks/useRound';

import { ByChild } from './ByChild';
import { ByIndicator } from './ByIndicator';
import { CommentDesk } from './CommentDesk';
import { roundLine } from './standing';
import { useVersions } from './useVersions';
import { usePupils } from '../assessment/usePupils';

interface ClassRoundProps {
  round: Round;
}

const VIEWS = choicesOf({ child: 'By child', indicator: 'By indicator', comments: 'Comments' });

/** Three ways through the same drafts. */
export const ClassRound = ({ round }: ClassRoundProps) => {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('child');
  const query = usePupils(round);
  const { data: pupils, unseen, partial, refetch } = query;
  const versions = useVersions(round.framework, pupils ?? []);
  const tabs = useMemo(() => <Segmented options={VIEWS} value={view} onChange={setView} />, [view]);

  if (!pupils) {
    return (
      <Screen title={round.schoolClass.name} subtitle={roundLine(round)}>
        <RoundPickers round={round} />
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const shared = { round, pupils, versions, tabs };
  if (view === 'indicator') return <ByIndicator {...shared} onDone={setView} />;
  if (view === 'comments') return <CommentDesk {...shared} onDone={setView} />;
  return <ByChild {...shared} {...{ unseen, partial }} onRefresh={refetch} onView={setView} />;
};
