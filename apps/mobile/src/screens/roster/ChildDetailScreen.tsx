import { ChildBooks } from '@/components/books/ChildBooks';
import { PendingScreen, Screen } from '@/components/common';
import { ChildObservations } from '@/components/observations/ChildObservations';
import { ChildAssessments } from '@/components/reports/ChildAssessments';
import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { useChildLabel } from '@/components/roster/useChildLabel';
import { IconButton, Segmented } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useClasses } from '@/hooks/useClasses';
import { useToday } from '@/hooks/useToday';
import type { RouteProps } from '@/navigation/types';
import { ageText } from '@/utils/dates';
import { dotted } from '@/utils/wording';

import { Guardians } from './child/Guardians';

const TABS = choicesOf({
  observations: 'Observations',
  assessments: 'Assessments',
  books: 'Growth books',
  guardians: 'Guardians',
});

export const ChildDetailScreen = ({ route, navigation }: RouteProps<'ChildDetail'>) => {
  const { childId } = route.params;
  const tab = TABS.find(({ value }) => value === route.params.tab)?.value ?? 'observations';
  const mayEdit = useCan('child.write');
  const today = useToday();
  const { nameOf } = useClasses();
  const query = useApiQuery('getChild', { id: childId });

  const child = query.data;
  const label = useChildLabel(child);
  if (!child) return <PendingScreen title="Child" query={query} />;

  return (
    <Screen
      scroll={false}
      leading={<ChildAvatar child={child} size={40} />}
      title={label ?? child.name}
      subtitle={dotted(
        nameOf(child.classId),
        ageText(child.birthDate, today),
        child.archived && 'Archived'
      )}
      action={
        mayEdit && (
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
