import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { QueryView, Screen } from '@/components/common';
import { Button, Titled } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import type { SchoolClass } from '@sprout/core';

import { childCount } from './captions';
import { ChildRows } from './ChildRows';
import { ClassLinks } from './ClassLinks';
import { FamiliesMissing } from './FamiliesMissing';
import { SelectionActions } from './SelectionActions';

interface ClassRosterProps {
  schoolClass: SchoolClass;
  title: string;
  subtitle?: string;
  action?: ReactNode;
  toolbar?: ReactNode;
}

/** A class's whole screen, shared by the teacher's Children tab and the principal's class page. */
export const ClassRoster = ({ schoolClass, ...frame }: ClassRosterProps) => {
  const navigation = useNavigation();
  const classId = schoolClass.id;
  const [archived, setArchived] = useState(false);
  /** The ticked children; absent unless several are being chosen. */
  const [selection, setSelection] = useState<string[]>();
  const query = useWholeList('listChildren', archived ? { classId, archived } : { classId });
  const ids = query.data?.map(child => child.id) ?? [];
  const selected = selection?.filter(id => ids.includes(id));
  const attending = !schoolClass.archived && !archived;
  const stopSelecting = () => setSelection(undefined);

  const footer = selected ? (
    <SelectionActions
      classId={classId}
      childIds={selected}
      archived={archived}
      attending={attending}
      onSelectAll={selected.length < ids.length ? () => setSelection(ids) : undefined}
      onDone={stopSelecting}
    />
  ) : (
    attending && (
      <Button
        title="Add child"
        icon="add"
        onPress={() => navigation.navigate('ChildEditor', { classId })}
      />
    )
  );

  return (
    <Screen {...frame} footer={footer} onRefresh={query.refetch}>
      <ClassLinks classId={classId} />
      {!schoolClass.archived && <FamiliesMissing classId={classId} />}
      <Titled
        title={
          archived ? 'Archived children' : childCount(query.data?.length ?? schoolClass.childCount)
        }
        action={
          (selected || ids.length > 0) && (
            <Button
              title={selected ? 'Cancel' : 'Select'}
              variant="plain"
              compact
              onPress={() => setSelection(selected ? undefined : [])}
            />
          )
        }
      >
        <QueryView
          query={query}
          empty={
            archived
              ? {
                  icon: 'archive-outline',
                  title: 'Nobody is archived',
                  message: 'Children who leave are kept here, with their records.',
                }
              : {
                  icon: 'happy-outline',
                  title: 'No children yet',
                  message: attending
                    ? 'Add the children of this class to assess and observe them.'
                    : undefined,
                }
          }
        >
          {children => (
            <ChildRows
              list={children}
              attending={attending}
              selected={selected}
              onSelect={setSelection}
            />
          )}
        </QueryView>
      </Titled>
      {!selected && (
        <Button
          title={archived ? 'Show the present children' : 'Show archived children'}
          variant="plain"
          compact
          onPress={() => setArchived(!archived)}
        />
      )}
    </Screen>
  );
};
