import { useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/common';
import type { EmptyStateProps } from '@/components/common/EmptyState';
import { type ActionGroup, groupOf, groupRepeats } from '@/components/quality/action-groups';
import { usePlaces } from '@/components/quality/usePlaces';
import { ownerText, standingOf } from '@/components/quality/wording';
import { CheckRow, Chip, ChipRow } from '@/components/ui';
import { usePagedList, useWholeList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useToday } from '@/hooks/useToday';
import { useWidths } from '@/hooks/useWidths';
import { useMembership } from '@/store/session';
import { dotted } from '@/utils/wording';
import type { ActionItem } from '@sprout/core';

import { ActionCard } from './ActionCard';
import { type ActionTask, ActionSheets } from './ActionSheets';
import { ActionTableHead } from './ActionTableHead';
import { ActionTableRow } from './ActionTableRow';
import { ActionTools } from './ActionTools';
import { OwnerChip } from './OwnerChip';
import { ClassChip } from '../parts/ClassChip';

interface ActionListProps {
  /** The class or area that it opens on. */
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

const NONE_OWNED: EmptyStateProps = {
  icon: 'person-outline',
  title: 'None with this owner',
  message: 'Take the owner off the filter to see the rest.',
};

/** Fills a `Screen` that does not scroll. */
export const ActionList = (props: ActionListProps) => {
  const { kindergartenId, userId } = useMembership();
  const manages = useCan('quality.manage');
  const { laptop } = useWidths();
  const today = useToday();
  const { nameOf } = usePlaces();
  const [classId, setClassId] = useState(props.classId);
  const [ownerId, setOwnerId] = useState<string>();
  const [filter, setFilter] = useState<Filter>('Open');
  const [task, setTask] = useState<ActionTask>();
  const [tickedIds, setTickedIds] = useState<string[]>();
  const scope = { kindergartenId, classId };
  // Read whole, because the repeats of one item may lie pages apart.
  const open = useWholeList('listActionItems', { ...scope, status: 'open' });
  const owned = ownerId === '' ? { unassigned: true } : { assigneeId: ownerId };
  const done = usePagedList(
    'listActionItems',
    filter === 'Done' ? { ...scope, ...owned, status: 'done' } : null
  );

  // Two classes can share a name, and only the list of places tells them apart.
  const named = (item: ActionItem) => ({
    ...item,
    className: nameOf(item.classId) ?? item.className,
  });
  const groups =
    open.data &&
    groupRepeats(open.data.map(named)).filter(
      ({ shown }) => ownerId === undefined || ownerId === (shown.assigneeId ?? '')
    );
  const items = groups?.flatMap(group => group.items);
  const counts = { Open: items?.length, Late: items?.filter(item => item.late).length, Done: 0 };
  const query =
    filter === 'Done'
      ? { ...done, data: done.data?.map(item => groupOf(named(item))) }
      : { ...open, data: groups?.filter(({ shown }) => filter === 'Open' || shown.late) };

  const selectable = (manages && filter !== 'Done' && query.data) || [];
  const ticked = selectable.filter(({ id }) => tickedIds?.includes(id));
  const selecting = laptop ? ticked.length > 0 : !!tickedIds && selectable.length > 0;
  const clear = () => setTickedIds(undefined);
  const tickOf = (some: ActionGroup[]) => ({
    checked: some.every(group => ticked.includes(group)),
    onChange: (checked: boolean) => {
      const others = ticked.filter(group => !some.includes(group));
      setTickedIds([...others, ...(checked ? some : [])].map(({ id }) => id));
    },
  });
  const boxFor = (some: ActionGroup[]) => (selectable.length > 0 ? tickOf(some) : undefined);

  const renderGroup = (group: ActionGroup) => {
    if (laptop) return <ActionTableRow group={group} tick={boxFor([group])} onTask={setTask} />;
    if (!selecting) return <ActionCard group={group} onTask={setTask} />;
    const { title, shown } = group;
    const details = [shown.className, ownerText(shown, userId), standingOf(shown, today).text];
    return <CheckRow title={title} subtitle={dotted(...details)} {...tickOf([group])} />;
  };

  return (
    <>
      <View className="px-4 pt-1 lg:flex-row lg:items-center lg:gap-4">
        <View className="lg:min-w-0 lg:flex-1">
          <ChipRow scroll={!laptop}>
            {(['Open', 'Late', 'Done'] as const).map(name => (
              <Chip
                key={name}
                title={counts[name] ? `${name} ${counts[name]}` : name}
                selected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
            <ClassChip classId={classId} onChange={setClassId} />
            {manages ? (
              <OwnerChip ownerId={ownerId} onChange={setOwnerId} />
            ) : (
              <Chip
                title="Mine"
                selected={!!ownerId}
                onPress={() => setOwnerId(ownerId ? undefined : userId)}
              />
            )}
          </ChipRow>
        </View>
        {manages ? (
          <ActionTools
            selected={selecting ? ticked.length : undefined}
            onAdd={() => setTask({ kind: 'edit', classId })}
            onSelect={!laptop && selectable.length > 1 ? () => setTickedIds([]) : undefined}
            onPlan={() => setTask({ kind: 'plan', groups: ticked, onSaved: clear })}
            onCancel={clear}
          />
        ) : (
          <View className="h-2" />
        )}
      </View>
      <PagedList
        key={`${filter} ${classId} ${ownerId}`}
        cards={!laptop && !selecting}
        query={query}
        header={
          laptop && query.data?.length ? (
            <ActionTableHead done={filter === 'Done'} tick={boxFor(selectable)} />
          ) : undefined
        }
        empty={ownerId === undefined ? EMPTY[filter] : NONE_OWNED}
        renderItem={renderGroup}
      />
      <ActionSheets task={task} onClose={() => setTask(undefined)} />
    </>
  );
};
