import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Titled } from '@/components/ui';

const LINKS = [
  { route: 'Classes', icon: 'grid-outline', title: 'Classes', subtitle: 'Children and invites' },
  {
    route: 'Members',
    icon: 'people-outline',
    title: 'Members',
    subtitle: 'Teachers, parents and principals',
  },
  {
    route: 'Reports',
    icon: 'document-text-outline',
    title: 'Reports',
    subtitle: 'Read, release, and see who has opened them',
  },
  {
    route: 'AssessmentSummary',
    icon: 'stats-chart-outline',
    title: 'Assessment summary',
    subtitle: 'Progress and averages by class',
  },
  {
    route: 'Frameworks',
    icon: 'list-outline',
    title: 'Frameworks',
    subtitle: 'What children are assessed on',
  },
  {
    route: 'Terms',
    icon: 'calendar-outline',
    title: 'Terms',
    subtitle: 'The periods that reports compare',
  },
] as const;

export const ManageLinks = () => {
  const navigation = useNavigation();

  return (
    <Titled title="Your kindergarten">
      <RowGroup>
        {LINKS.map(({ route, ...row }) => (
          <ListRow key={route} {...row} onPress={() => navigation.navigate(route)} />
        ))}
      </RowGroup>
    </Titled>
  );
};
