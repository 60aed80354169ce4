import { type ReactNode, useState } from 'react';

import { PagedList, QueryView } from '@/components/common';
import { usePlaces } from '@/components/quality/usePlaces';
import { Button, InlineMessage, Titled } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { isOverdue } from '@sprout/core';

import { FewRows } from '../parts/FewRows';
import { DraftRow } from '../records/DraftRow';
import { RecordRow } from '../records/RecordRow';
import { type Unfinished, useUnfinished } from '../useUnfinished';
import { ExcuseSheet } from './ExcuseSheet';

interface ClassChecksProps {
  classId: string | undefined;
}

/** What is due, over the submitted self-checks and inspections. */
export const ClassChecks = ({ classId }: ClassChecksProps) => {
  const { kindergartenId } = useMembership();
  const today = useToday();
  const places = usePlaces();
  const manages = useCan('quality.manage');
  const [excusing, setExcusing] = useState(false);
  const oneClass = places.all.length === 1 || !!classId;
  const unfinished = useUnfinished();
  const results = usePagedList('listQualityRecords', {
    kindergartenId,
    classId,
    status: 'submitted',
    brief: true,
  });

  const section = (title: string, drafts: Unfinished[], action?: ReactNode) =>
    drafts.length > 0 && (
      <Titled {...{ title, action }}>
        <FewRows
          items={drafts}
          first={4}
          row={draft => <DraftRow key={draft.id} draft={draft} oneClass={oneClass} />}
        />
      </Titled>
    );

  const due = (drafts: Unfinished[]) => {
    // An archived class owes nothing, so its checks show only when it is the one chosen.
    const archived = places.all.flatMap(place => (place.archived ? place.id : []));
    const checks = drafts.filter(
      draft =>
        draft.kind === 'selfcheck' &&
        (classId ? draft.classId === classId : draft.local || !archived.includes(draft.classId))
    );
    const overdue = checks.filter(draft => isOverdue(draft.dueOn, today) && !draft.correcting);
    const excusable = manages ? overdue.filter(draft => !draft.local) : [];
    return (
      <>
        {checks.length === 0 && <InlineMessage tone="high" text="No self-check is due." />}
        {section(
          'Overdue',
          overdue,
          excusable.length > 0 && (
            <Button
              title="Excuse"
              label="Excuse missed checks"
              variant="plain"
              compact
              onPress={() => setExcusing(true)}
            />
          )
        )}
        {section(
          'To do',
          checks.filter(draft => !overdue.includes(draft))
        )}
        {excusing && <ExcuseSheet checks={excusable} onClose={() => setExcusing(false)} />}
      </>
    );
  };

  return (
    <PagedList
      query={{ ...results, refetch: () => Promise.all([results.refetch(), unfinished.refetch()]) }}
      header={
        <>
          <QueryView query={unfinished}>{due}</QueryView>
          <Titled title="Past results" />
        </>
      }
      empty={{
        icon: 'clipboard-outline',
        title: 'No results yet',
        message: 'Submitted self-checks and inspections are kept here.',
      }}
      renderItem={record => (
        <RecordRow record={record} titledBy={oneClass ? 'template' : 'class'} />
      )}
    />
  );
};
