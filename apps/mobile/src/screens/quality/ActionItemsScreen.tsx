import { Screen } from '@/components/common';
import type { RouteProps } from '@/navigation/types';

import { ActionList } from './actions/ActionList';

export const ActionItemsScreen = ({ route }: RouteProps<'ActionItems'>) => (
  <Screen title="Action items" scroll={false} wide>
    <ActionList classId={route.params?.classId} />
  </Screen>
);
