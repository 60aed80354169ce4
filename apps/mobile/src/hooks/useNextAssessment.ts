import type { Assessment, Child } from '@sprout/core';

import { useLocalDrafts } from './useDraft';
import { useRound } from './useRound';

interface NextAssessment {
  /** What the button that opens the form says. */
  title: string;
  done: boolean;
}

/** Where the child stands in the current term with the assessment that they are owed. */
export function useNextAssessment(
  child: Child,
  assessments: readonly Assessment[]
): NextAssessment {
  const round = useRound(child.classId, { childId: child.id }).data;
  const onDevice = useLocalDrafts();
  if (typeof round !== 'object') return { title: 'Start an assessment', done: false };

  const { term, framework } = round;
  const isCurrent = (each: Pick<Assessment, 'childId' | 'frameworkId' | 'termId'>): boolean =>
    each.childId === child.id && each.frameworkId === framework.id && each.termId === term.id;
  const stored = assessments.find(isCurrent);
  if (stored?.status === 'submitted')
    return { title: 'Assess another term or framework', done: true };

  const begun =
    stored ?? onDevice.some(({ target }) => target.kind === 'assessment' && isCurrent(target));
  return { title: `${begun ? 'Continue' : 'Start'} ${term.name} assessment`, done: false };
}
