import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useWholeList } from '@/hooks/useApiList';
import { useApiWrite } from '@/hooks/useApiWrite';
import type { RouteProps } from '@/navigation/types';
import { confirm } from '@/store/overlays';
import { announce, announceFailure } from '@/utils/announce';
import type { GrowthBook, Report } from '@sprout/core';

function consequences(books: readonly GrowthBook[]): string {
  const always =
    'This report is deleted, and the family sees no report for the term until it is submitted again. The scores, notes and comment are kept as a draft.';
  if (books.length === 0) return always;
  const which = books.length === 1 ? 'This growth book' : 'These growth books';
  const titles = books.map(({ title }) => `“${title}”`).join(', ');
  return `${always}\n\n${which} will show “Item removed” in its place: ${titles}.`;
}

/** Asks first, naming the growth books that hold the report at this moment. */
export function useReopen(report: Report): { reopen: () => Promise<void>; busy: boolean } {
  const { id: reportId, assessmentId, childId, frameworkId, termId: term } = report;
  const navigation = useNavigation<RouteProps<'Report'>['navigation']>();
  const books = useWholeList('listGrowthBooks', { childId, reportId });
  const write = useApiWrite('reopenAssessment');
  const [checking, setChecking] = useState(false);

  const reopen = async (): Promise<void> => {
    setChecking(true);
    const { data = [], error } = await books.refetch();
    setChecking(false);
    if (error) return announceFailure(error);

    const agreed = await confirm({
      title: 'Reopen this assessment?',
      message: consequences(data),
      confirmLabel: 'Reopen',
      danger: true,
    });
    if (agreed && announce(await write.run({ id: assessmentId }), 'Reopened as a draft'))
      navigation.replace('AssessmentForm', { childId, frameworkId, term });
  };
  return { reopen, busy: checking || write.busy };
}
