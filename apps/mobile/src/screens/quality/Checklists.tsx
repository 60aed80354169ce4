import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { QueryView } from '@/components/common';
import { TemplateList } from '@/components/forms/TemplateList';
import { Button, ListRow, RowGroup, Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';

import { Columns } from './parts/Columns';
import { FewRows } from './parts/FewRows';
import { DraftRow } from './records/DraftRow';
import { RecordRow } from './records/RecordRow';
import { AssignSheet } from './selfchecks/AssignSheet';
import { useUnfinished } from './useUnfinished';

interface ChecklistsProps {
  onInspect: (templateId: string) => void;
}

export const Checklists = ({ onInspect }: ChecklistsProps) => {
  const navigation = useNavigation();
  const { kindergartenId, userId } = useMembership();
  const [assigning, setAssigning] = useState<string>();
  const drafts = useUnfinished().data?.filter(
    draft =>
      draft.kind === 'inspection' || draft.raterId === userId || draft.correcting || draft.local
  );
  const recent = useApiQuery(
    'listQualityRecords',
    { kindergartenId, status: 'submitted', limit: 5, brief: true },
    { select: page => page.items }
  );

  const templates = (
    <>
      {!!drafts?.length && (
        <Titled title="In progress">
          <FewRows items={drafts} row={draft => <DraftRow key={draft.id} draft={draft} />} />
        </Titled>
      )}
      <TemplateList
        actionFor={({ id, kind }) =>
          kind === 'inspection'
            ? { title: 'Inspect', onPress: () => onInspect(id) }
            : { title: 'Assign', onPress: () => setAssigning(id) }
        }
      />
    </>
  );

  const history = (
    <>
      <Titled title="Assigned to classes">
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title="Assignments"
            subtitle="Change, pause or end one, and enter closed days"
            onPress={() => navigation.navigate('SelfChecks', { part: 'assignments' })}
          />
          <ListRow
            icon="time-outline"
            title="Who is on time"
            subtitle="On time, late, missing and excused"
            onPress={() => navigation.navigate('SelfChecks', { part: 'punctuality' })}
          />
          <ListRow
            icon="restaurant-outline"
            title="Areas"
            subtitle="The kitchen, the playground and who looks after them"
            onPress={() => navigation.navigate('Areas')}
          />
        </RowGroup>
      </Titled>
      <Titled
        title="Recent records"
        action={
          <Button
            title="See all"
            label="See all records"
            variant="plain"
            compact
            onPress={() => navigation.navigate('QualityRecords')}
          />
        }
      >
        <QueryView
          query={recent}
          empty={{
            icon: 'clipboard-outline',
            title: 'No records yet',
            message: 'Inspect a class, and its result appears here.',
          }}
        >
          {records => (
            <RowGroup>
              {records.map(record => (
                <RecordRow key={record.id} record={record} />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Titled>
    </>
  );

  return (
    <>
      <Columns first={templates} second={history} />
      {assigning && <AssignSheet templateId={assigning} onClose={() => setAssigning(undefined)} />}
    </>
  );
};
