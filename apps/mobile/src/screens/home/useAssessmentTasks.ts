import { useNavigation } from '@react-navigation/native';

import { useCan } from '@/hooks/useCan';
import { shortDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import type { HomeSummary, TermCounts } from '@sprout/core';

import type { DueTask } from './due-task';

const progressOf = ({ submitted, childCount, drafts }: TermCounts): string =>
  dotted(`${submitted} of ${childCount} submitted`, drafts > 0 && countOf(drafts, 'draft'));

function dueBadge(dueOn: string | null | undefined, today: string): DueTask['badge'] {
  if (!dueOn) return undefined;
  if (dueOn < today) return { text: 'Overdue', tone: 'low' };
  return dueOn === today
    ? { text: 'Due today', tone: 'mid' }
    : { text: `Due ${shortDay(dueOn)}`, tone: 'neutral' };
}

/** A teacher gets a row for each class, and a principal their totals. */
export const useAssessmentTasks = (home: HomeSummary): DueTask[] => {
  const { today, termEnded, assessments, assessmentTotals, returned, heldReports } = home;
  const navigation = useNavigation();
  const oversees = useCan('report.release');

  const rounds = [...new Set(assessments.map(task => task.termId))].flatMap((term): DueTask[] => {
    const classes = assessments.filter(task => task.termId === term);
    const totals = assessmentTotals.find(each => each.termId === term);
    const row = {
      icon: 'trending-up',
      title: `${classes[0]?.term} assessments`,
      badge: dueBadge(totals?.dueOn, today),
    } as const;
    if (oversees && totals && totals.childCount > (classes[0]?.childCount ?? 0)) {
      const toFinish = `${countOf(classes.length, 'class', 'classes')} to finish`;
      return [
        {
          ...row,
          key: term,
          subtitle: dotted(toFinish, progressOf(totals)),
          onPress: () => navigation.navigate('AssessmentSummary', { term }),
        },
      ];
    }
    return classes.map(({ classId, frameworkId, ...task }) => ({
      ...row,
      key: `${term} ${classId}`,
      subtitle: dotted(task.className, progressOf(task)),
      onPress: () => navigation.navigate('ClassAssessments', { classId, term, frameworkId }),
    }));
  });

  const held = heldReports.map(({ term, termId, count }): DueTask => ({
    key: `held ${termId}`,
    icon: 'document-text-outline',
    title: `${countOf(count, 'report')} to read and release`,
    subtitle: term,
    onPress: () => navigation.navigate('Reports', { term: termId }),
  }));
  const sentBack = returned.map(
    ({ assessmentId, childId, childName, frameworkId, term, termId, returnNote }): DueTask => ({
      key: assessmentId,
      icon: 'return-up-back-outline',
      title: `${childName}’s ${term} report`,
      subtitle: returnNote ?? undefined,
      subtitleLines: 2,
      badge: { text: 'Sent back', tone: 'mid' },
      onPress: () => navigation.navigate('AssessmentForm', { childId, frameworkId, term: termId }),
    })
  );
  const nextTerm: DueTask = {
    key: 'term',
    icon: 'calendar-outline',
    title: 'Start the next term',
    subtitle: 'The last one has ended',
    onPress: () => navigation.navigate('Terms'),
  };
  return [...(termEnded ? [nextTerm] : []), ...held, ...sentBack, ...rounds];
};
