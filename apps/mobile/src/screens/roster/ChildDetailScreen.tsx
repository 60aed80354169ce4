import { PendingScreen, Screen } from '@/components/common';
import { IconButton, Segmented } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useToday';
import type { RouteProps } from '@/navigation/types';
import { ChildBooks } from '@/screens/books/ChildBooks';
import { ChildObservations } from '@/screens/observations/ChildObservations';
import { ChildAssessments } from '@/screens/reports/ChildAssessments';
import { useMembership } from '@/store/session';
import { ageText } from '@/utils/dates';
import { dotted } from '@/utils/wording';

import { ChildAvatar } from './ChildAvatar';
import { Guardians } from './Guardians';
import { useClasses } from './useClasses';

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
