import { PagedList, QueryView } from '@/components/common';
import { InlineMessage, Titled } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { useClasses } from '@/hooks/useClasses';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { isOverdue } from '@sprout/core';

import { FewRows } from '../parts/FewRows';
import { DraftRow } from '../records/DraftRow';
import { RecordRow } from '../records/RecordRow';
import { type Unfinished, useUnfinished } from '../useUnfinished';

interface ClassChecksProps {
  classId: string | undefined;
}

/** What is due, over the submitted self-checks and inspections. */
export const ClassChecks = ({ classId }: ClassChecksProps) => {
  const { kindergartenId } = useMembership();
  const today = useToday();
  const oneClass = useClasses().all.length === 1 || !!classId;
  const unfinished = useUnfinished();
  const results = usePagedList('listQualityRecords', {
    kindergartenId,
    classId,
    status: 'submitted',
  });

  const section = (title: string, drafts: Unfinished[]) =>
    drafts.length > 0 && (
      <Titled title={title}>
        <FewRows
          items={drafts}
          first={4}
          row={draft => <DraftRow key={draft.id} draft={draft} excusable oneClass={oneClass} />}
        />
      </Titled>
    );

  const due = (drafts: Unfinished[]) => {
    const checks = drafts.filter(
      draft => draft.kind === 'selfcheck' && (!classId || draft.classId === classId)
    );
    const overdue = (draft: Unfinished) => isOverdue(draft.dueOn, today);
    return (
      <>
        {checks.length === 0 && <InlineMessage tone="high" text="No self-check is due." />}
        {section('Overdue', checks.filter(overdue))}
        {section(
          'To do',
          checks.filter(draft => !overdue(draft))
        )}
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
