import { QueryView, Screen } from '@/components/common';
import { Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useMembership } from '@/store/session';

import { Activity } from './Activity';
import { ManageLinks } from './ManageLinks';

export const HomeScreen = () => {
  const { kindergartenId, kindergartenName } = useMembership();
  const manages = useCan('kindergarten.manage');
  const home = useApiQuery('getHome', { kindergartenId });

  return (
    <Screen
      title="Home"
      action={
        <Text variant="caption" numberOfLines={3} className="shrink text-right">
          {kindergartenName}
        </Text>
      }
      onRefresh={home.refetch}
    >
      <QueryView query={home}>{summary => <Activity summary={summary} />}</QueryView>
      {manages && <ManageLinks />}
    </Screen>
  );
};
