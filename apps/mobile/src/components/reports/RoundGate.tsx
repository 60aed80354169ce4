import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { EmptyState, QueryView, Screen } from '@/components/common';
import { useCan } from '@/hooks/useCan';
import type { Round, RoundQuery } from '@/hooks/useRound';
import type { RouteProps } from '@/navigation/types';

interface RoundGateProps {
  title: string;
  query: RoundQuery;
  children: (round: Round) => ReactNode;
}

const LACKS = {
  framework: { route: 'Frameworks', why: 'A framework lists the indicators to score.' },
  term: { route: 'Terms', why: 'Each assessment belongs to a term.' },
} as const;

/** Draws its children's screen once there is a round, and until then the reason why not. */
export const RoundGate = ({ title, query, children }: RoundGateProps): ReactNode => {
  const navigation = useNavigation<RouteProps<'ClassAssessments'>['navigation']>();
  const mayAdd = useCan('form.manage');
  const round = query.data;
  const shown = query.settled && typeof round === 'object' ? round : undefined;
  const [term, frameworkId] = [shown?.term.id, shown?.framework.id];
  // The defaults become the choice, so that a new term or framework never swaps an open form.
  useEffect(() => {
    if (term) navigation.setParams({ term, frameworkId });
  }, [navigation, term, frameworkId]);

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
