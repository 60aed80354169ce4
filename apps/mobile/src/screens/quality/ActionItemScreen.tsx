import { useState } from 'react';

import { QueryView, Screen } from '@/components/common';
import { groupOf } from '@/components/quality/action-groups';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { RouteProps } from '@/navigation/types';

import { ActionCard } from './actions/ActionCard';
import { ActionSheets, type ActionTask } from './actions/ActionSheets';

export const ActionItemScreen = ({ route }: RouteProps<'ActionItem'>) => {
  const query = useApiQuery('getActionItem', { id: route.params.actionId });
  const [task, setTask] = useState<ActionTask>();

  return (
    <Screen title="Action item" onRefresh={query.refetch}>
      <QueryView query={query}>
        {item => <ActionCard group={groupOf(item)} onTask={setTask} />}
      </QueryView>
      <ActionSheets task={task} onClose={() => setTask(undefined)} />
    </Screen>
  );
};
