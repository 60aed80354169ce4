import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Avatar, Card, Text } from '@/components/ui';
import { textBasis } from '@/config/text-room';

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
          className="min-w-[40%] shrink grow rounded-xl active:opacity-60"
          style={textBasis(8.5)}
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
