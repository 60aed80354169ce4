import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Avatar, Card, Text } from '@/components/ui';

const LINKS = [
  { route: 'ClassAssessments', icon: 'trending-up', title: 'Assessments' },
  { route: 'ClassObservations', icon: 'eye-outline', title: 'Observations' },
  { route: 'SelfChecks', icon: 'clipboard-outline', title: 'Self-checks' },
  { route: 'ActionItems', icon: 'flag-outline', title: 'Action items' },
] as const;

interface ClassLinksProps {
  classId: string;
}

export const ClassLinks = ({ classId }: ClassLinksProps) => {
  const navigation = useNavigation();

  return (
    <View className="flex-row flex-wrap gap-2">
      {LINKS.map(({ route, icon, title }) => (
        <Pressable
          key={route}
          role="button"
          onPress={() => navigation.navigate(route, { classId })}
          className="grow basis-2/5 rounded-xl active:opacity-60"
        >
          <Card bare className="grow flex-row items-center gap-2 rounded-xl p-2">
            <Avatar icon={icon} />
            <Text variant="label" className="shrink">
              {title}
            </Text>
          </Card>
        </Pressable>
      ))}
    </View>
  );
};
