import { View } from 'react-native';

import { Screen } from '@/components/common';
import { Avatar, Card, ListRow, RowGroup, Text, Titled } from '@/components/ui';
import type { RouteProps } from '@/navigation/types';
import { useSession } from '@/store/session';

import { AccountRows } from './AccountRows';
import { MembershipRemovals } from './MembershipRemovals';
import { MembershipRows } from './MembershipRows';
import { MembershipSettings } from './MembershipSettings';

export const MeScreen = ({ navigation }: RouteProps<'Me'>) => {
  const user = useSession(session => session.user);
  if (!user) return null;

  return (
    <Screen title="Me">
      <Card className="flex-row items-center">
        <Avatar name={user.displayName} size={56} />
        <View className="min-w-0 flex-1 pl-1">
          <Text variant="title">{user.displayName}</Text>
          <Text color="muted">{user.phoneOrEmail}</Text>
        </View>
      </Card>
      <Titled title="Kindergarten and role">
        <MembershipRows />
        <MembershipRemovals />
        <MembershipSettings />
        <RowGroup>
          <ListRow
            icon="add"
            title="Join or create another"
            onPress={() => navigation.navigate('JoinOrCreate')}
          />
        </RowGroup>
      </Titled>
      <AccountRows />
    </Screen>
  );
};
