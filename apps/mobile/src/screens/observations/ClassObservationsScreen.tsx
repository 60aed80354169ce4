import { PendingScreen, QueryView, Screen } from '@/components/common';
import { DraftCard } from '@/components/observations/DraftCard';
import { ObserveButton } from '@/components/observations/ObserveButton';
import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { ListRow, RowGroup, Text, Titled } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useClasses } from '@/hooks/useClasses';
import { useObservationDrafts } from '@/hooks/useObservationDraft';
import type { RouteProps } from '@/navigation/types';
import { useMembership } from '@/store/session';
import { recentDay, shortDay } from '@/utils/dates';
import { childLabels, defaultFramework } from '@sprout/core';

import { type Gap, gapsOf } from './gaps';

function captionOf({ lastObservedOn, overlooked, domains }: Gap, domainCount: number): string {
  if (!lastObservedOn) return 'Never observed';
  const last = `Last: ${recentDay(lastObservedOn)}`;
  if (overlooked || domainCount === 0) return last;
  if (domains.length === domainCount) return `${last}\nNo domain linked`;
  return `${last}\n${domains.length > 0 ? `Nothing in ${domains.join(', ')}` : 'Every domain covered'}`;
}

export const ClassObservationsScreen = ({ route, navigation }: RouteProps<'ClassObservations'>) => {
  const { classId } = route.params;
  const { kindergartenId } = useMembership();
  const schoolClass = useClasses().all.find(({ id }) => id === classId);
  const query = useApiQuery('getClassObserving', { id: classId });
  const roster = useWholeList('listChildren', { classId });
  const frameworks = useWholeList('listFrameworks', { kindergartenId }).data ?? [];
  const drafts = useObservationDrafts().filter(({ childId }) =>
    roster.data?.some(({ id }) => id === childId)
  );
  if (!query.data) return <PendingScreen title="Observations" query={query} />;

  const framework =
    schoolClass &&
    defaultFramework(
      frameworks.filter(({ archived }) => !archived),
      schoolClass.ageBand
    );
  const gaps = gapsOf(roster.data ?? [], query.data, framework);
  const labelOf = childLabels(roster.data ?? []);
  const since = shortDay(query.data.since);

  const group = (title: string, members: Gap[]) =>
    members.length > 0 && (
      <Titled title={`${title} (${members.length})`}>
        <RowGroup>
          {members.map(gap => (
            <ListRow
              key={gap.child.id}
              leading={<ChildAvatar child={gap.child} />}
              title={labelOf(gap.child)}
              subtitle={captionOf(gap, framework?.domains.length ?? 0)}
              actions={
                !schoolClass?.archived && (
                  <ObserveButton childId={gap.child.id} name={labelOf(gap.child)} />
                )
              }
              onPress={() => navigation.navigate('ChildDetail', { childId: gap.child.id })}
            />
          ))}
        </RowGroup>
      </Titled>
    );

  return (
    <Screen title="Observations" subtitle={schoolClass?.name} onRefresh={query.refetch}>
      {drafts.map(draft => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      <QueryView
        query={roster}
        empty={{
          icon: 'happy-outline',
          title: 'No children yet',
          message: 'Add the children of this class first.',
        }}
      >
        {() => (
          <>
            {group(
              `Nothing since ${since}`,
              gaps.filter(gap => gap.overlooked)
            )}
            {group(
              `Observed since ${since}`,
              gaps.filter(gap => !gap.overlooked)
            )}
            <Text variant="caption" className="px-1">
              This counts what the staff recorded in the last four weeks. One note can be about
              several children.
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
};
