import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState, QueryView, Screen } from '@/components/common';
import type { QueryState } from '@/components/common/QueryView';
import { useMembership } from '@/store/session';

import type { Lack, Round } from './useRound';

interface RoundGateProps {
  title: string;
  query: QueryState<Round | Lack>;
  children: (round: Round) => ReactNode;
}

const LACKS = {
  framework: { route: 'Frameworks', why: 'A framework lists the indicators to score.' },
  term: { route: 'Terms', why: 'Each assessment belongs to a term.' },
} as const;

/** Draws its children's screen once there is a round, and until then the reason why not. */
export const RoundGate = ({ title, query, children }: RoundGateProps): ReactNode => {
  const navigation = useNavigation();
  const mayAdd = useMembership().role === 'principal';
  const round = query.data;
  if (typeof round === 'object') return children(round);

  return (
    <Screen title={title}>
      <QueryView query={{ ...query, data: round }}>
        {lack => (
          <EmptyState
            icon="list-outline"
            title={`No ${lack} yet`}
            message={`${LACKS[lack].why}${mayAdd ? '' : ' Ask your principal to add one.'}`}
            action={
              mayAdd
                ? { title: `Add a ${lack}`, onPress: () => navigation.navigate(LACKS[lack].route) }
                : undefined
            }
          />
        )}
      </QueryView>
    </Screen>
  );
};
