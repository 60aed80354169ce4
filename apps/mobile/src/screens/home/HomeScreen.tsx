import { QueryView, Screen } from '@/components/common';
import { Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';

import { Activity } from './Activity';
import { ManageLinks } from './ManageLinks';

const POLL_MS = 60_000;

export const HomeScreen = () => {
  const { kindergartenId, kindergartenName, role } = useMembership();
  const home = useApiQuery('getHome', { kindergartenId }, { pollMs: POLL_MS });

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
      {role === 'principal' && <ManageLinks />}
    </Screen>
  );
};
