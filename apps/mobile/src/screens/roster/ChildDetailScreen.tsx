import { ChildBooks } from '@/components/books/ChildBooks';
import { PendingScreen, Screen } from '@/components/common';
import { ChildObservations } from '@/components/observations/ChildObservations';
import { ChildAssessments } from '@/components/reports/ChildAssessments';
import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { IconButton, Segmented } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useClasses } from '@/hooks/useClasses';
import { useToday } from '@/hooks/useToday';
import type { RouteProps } from '@/navigation/types';
import { useMembership } from '@/store/session';
import { ageText } from '@/utils/dates';
import { dotted } from '@/utils/wording';

import { Guardians } from './Guardians';

const TABS = choicesOf({
  observations: 'Observations',
  assessments: 'Assessments',
  books: 'Growth books',
  guardians: 'Guardians',
});

export const ChildDetailScreen = ({ route, navigation }: RouteProps<'ChildDetail'>) => {
  const { childId } = route.params;
  const tab = TABS.find(({ value }) => value === route.params.tab)?.value ?? 'observations';
  const { role } = useMembership();
  const today = useToday();
  const { nameOf } = useClasses();
  const query = useApiQuery('getChild', { id: childId });

  const child = query.data;
  if (!child) return <PendingScreen title="Child" query={query} />;

  return (
    <Screen
      scroll={false}
      leading={<ChildAvatar child={child} size={40} />}
      title={child.name}
      subtitle={dotted(
        nameOf(child.classId),
        ageText(child.birthDate, today),
        child.archived && 'Archived'
      )}
      action={
        role !== 'parent' && (
          <IconButton
            icon="create-outline"
            label="Edit child"
            onPress={() => navigation.navigate('ChildEditor', { childId })}
          />
        )
      }
      toolbar={
        <Segmented
          options={TABS}
          value={tab}
          onChange={next => navigation.setParams({ tab: next })}
        />
      }
    >
      {tab === 'observations' && <ChildObservations childId={childId} />}
      {tab === 'assessments' && <ChildAssessments childId={childId} />}
      {tab === 'books' && <ChildBooks childId={childId} />}
      {tab === 'guardians' && <Guardians child={child} />}
    </Screen>
  );
};
