import { useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/common';
import type { EmptyStateProps } from '@/components/common/EmptyState';
import { Chip, ChipRow } from '@/components/ui';
import { usePagedList, useWholeList } from '@/hooks/useApiList';
import { useMembership } from '@/store/session';

import { ActionCard } from './ActionCard';
import { type ActionTask, ActionSheets } from './ActionSheets';
import { groupOfOne, groupRepeats } from './groups';
import { ClassChip } from '../parts/ClassChip';

interface ActionListProps {
  /** The class that it opens on. */
  classId?: string;
}

type Filter = 'Open' | 'Late' | 'Done';

const EMPTY: Record<Filter, EmptyStateProps> = {
  Open: {
    icon: 'checkmark-done',
    tone: 'high',
    title: 'Nothing to fix',
    message: 'An item scored below 60% appears here, due in 14 days.',
  },
  Late: {
    icon: 'checkmark-done',
    tone: 'high',
    title: 'Nothing is late',
    message: 'Open shows what is still to do.',
  },
  Done: {
    icon: 'flag-outline',
    title: 'Nothing done yet',
    message: 'Items marked done are kept here with their notes and photos.',
  },
};

/** Fills a `Screen` that does not scroll. */
export const ActionList = (props: ActionListProps) => {
  const { kindergartenId } = useMembership();
  const [classId, setClassId] = useState(props.classId);
  const [filter, setFilter] = useState<Filter>('Open');
  const [task, setTask] = useState<ActionTask>();
  const scope = { kindergartenId, classId };
  // Read whole, because the repeats of one item may lie pages apart.
  const open = useWholeList('listActionItems', { ...scope, status: 'open' });
  const done = usePagedList(
    'listActionItems',
    filter === 'Done' ? { ...scope, status: 'done' } : null
  );

  const counts = {
    Open: open.data?.length,
    Late: open.data?.filter(item => item.late).length,
    Done: undefined,
  };
  const groups = open.data && groupRepeats(open.data);
  const query =
    filter === 'Done'
      ? { ...done, data: done.data?.map(groupOfOne) }
      : { ...open, data: groups?.filter(group => filter === 'Open' || group.late) };

  return (
    <>
      <View className="px-4 pb-2 pt-1">
        <ChipRow scroll>
          {(['Open', 'Late', 'Done'] as const).map(name => (
            <Chip
              key={name}
              title={counts[name] ? `${name} ${counts[name]}` : name}
              selected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
          <ClassChip classId={classId} onChange={setClassId} />
        </ChipRow>
      </View>
      <PagedList
        key={`${filter} ${classId}`}
        cards
        query={query}
        empty={EMPTY[filter]}
        renderItem={group => <ActionCard group={group} onTask={setTask} />}
      />
      <ActionSheets task={task} onClose={() => setTask(undefined)} />
    </>
  );
};
