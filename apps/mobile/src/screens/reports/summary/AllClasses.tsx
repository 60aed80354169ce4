import { useWholeList } from '@/hooks/useApiList';
import { useMembership } from '@/store/session';
import type { ClassProgress } from '@sprout/core';

import { Completion } from './Completion';
import { FrameworkSummary } from './FrameworkSummary';
import { totalOf } from '../totals';

interface AllClassesProps {
  term: string;
  classes: readonly ClassProgress[];
}

/** Every age band, each under its own framework, since their scores cannot be averaged together. */
export const AllClasses = ({ term, classes }: AllClassesProps) => {
  const { kindergartenId } = useMembership();
  const frameworks = useWholeList('listFrameworks', { kindergartenId }).data ?? [];
  const own = frameworks.filter(({ id }) => classes.some(each => each.frameworkId === id));
  const further = frameworks.filter(
    framework =>
      !own.includes(framework) && classes.some(each => each.usedFrameworkIds.includes(framework.id))
  );

  return (
    <>
      <Completion figures={totalOf(classes)} />
      {[...own, ...further].map(framework => (
        <FrameworkSummary key={framework.id} framework={framework} term={term} />
      ))}
    </>
  );
};
