import { InlineMessage } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';
import { countOf } from '@/utils/wording';

/** While a term runs, what is unfinished in it goes with the child. */
export const UnfinishedAssessments = () => {
  const { kindergartenId } = useMembership();
  const { data } = useApiQuery('getHome', { kindergartenId });

  return data?.assessmentTotals
    .filter(({ submitted, drafts, childCount }) => submitted + drafts > 0 && submitted < childCount)
    .map(({ termId, term, submitted, childCount }) => (
      <InlineMessage
        key={termId}
        tone="mid"
        text={`${term} has ${countOf(childCount - submitted, 'unfinished assessment')}. Until it ends, they go with the children to their new classes. To keep them in this year’s, finish them or end the term first.`}
      />
    ));
};
