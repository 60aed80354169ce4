import { useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/common';
import { Avatar, Card, ListRow, RowGroup, Text, Titled } from '@/components/ui';
import type { RouteProps } from '@/navigation/types';
import { signOut } from '@/services/session';
import { useSession } from '@/store/session';

import { MembershipRows } from './MembershipRows';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';

export const MeScreen = ({ navigation }: RouteProps<'Me'>) => {
  const user = useSession(session => session.user);
  const [sheet, setSheet] = useState<'name' | 'password'>();
  const close = () => setSheet(undefined);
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
        <RowGroup>
          <ListRow
            icon="add"
            title="Join or create another"
            onPress={() => navigation.navigate('JoinOrCreate')}
          />
        </RowGroup>
      </Titled>
      <Titled title="Account">
        <RowGroup>
          <ListRow icon="person-outline" title="Change name" onPress={() => setSheet('name')} />
          <ListRow
            icon="lock-closed-outline"
            title="Change password"
            onPress={() => setSheet('password')}
          />
          <ListRow icon="log-out-outline" title="Sign out" danger onPress={signOut} />
        </RowGroup>
      </Titled>
      {sheet === 'name' && <NameSheet displayName={user.displayName} onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
};
