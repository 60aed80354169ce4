import { useState } from 'react';

import { QueryView, Screen } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { RouteProps } from '@/navigation/types';
import { useReadMarks } from '@/services/sync/read-marks';
import { isHeld } from '@sprout/core';

import { ReviewQueue } from './review/ReviewQueue';

export const ReportReviewScreen = ({ route, navigation }: RouteProps<'ReportReview'>) => {
  const { classId, term } = route.params;
  const query = useApiQuery('getClassReports', { id: classId, term });
  const read = useReadMarks();
  const held = query.data?.reports
    .filter(isHeld)
    .map(each => (read.includes(each.id) ? { ...each, state: 'reviewed' as const } : each));
  const leave = () => navigation.popTo('Reports', { term });

  // Her place is taken from the server's list, not from a copy that may be older than her reading.
  const [checked, setChecked] = useState(false);
  if (!checked && !query.isFetching) setChecked(true);

  return checked && held?.length ? (
    <ReviewQueue reports={held} onDone={leave} />
  ) : (
    <Screen title="Read reports">
      <QueryView
        query={{ ...query, data: held?.length ? undefined : held }}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'No report of this class waits for you',
          action: { title: 'All reports', onPress: leave },
        }}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
};
