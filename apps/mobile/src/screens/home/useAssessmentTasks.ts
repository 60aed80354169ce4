import { useNavigation } from '@react-navigation/native';

import { useCan } from '@/hooks/useCan';
import { countOf, dotted } from '@/utils/wording';
import type { AssessmentTask, HomeSummary } from '@sprout/core';

import type { DueTask } from './due-task';

const progressOf = (classes: AssessmentTask[]): string => {
  const total = (field: 'submitted' | 'childCount' | 'drafts') =>
    classes.reduce((sum, task) => sum + task[field], 0);
  return dotted(
    `${total('submitted')} of ${total('childCount')} submitted`,
    total('drafts') > 0 && countOf(total('drafts'), 'draft')
  );
};

/** A teacher gets a row for each class, and a principal their totals. */
export const useAssessmentTasks = ({ termEnded, assessments }: HomeSummary): DueTask[] => {
  const navigation = useNavigation();
  const oversees = useCan('term.manage');

  const classTask = (task: AssessmentTask): DueTask => {
    const { classId, termId: term, frameworkId } = task;
    return {
      key: `${term} ${classId} ${frameworkId}`,
      icon: 'trending-up',
      title: `${task.term} assessments`,
      subtitle: dotted(task.className, progressOf([task])),
      onPress: () => navigation.navigate('ClassAssessments', { classId, term, frameworkId }),
    };
  };
  const rounds = [...new Set(assessments.map(task => task.termId))].flatMap((term): DueTask[] => {
    const inTerm = assessments.filter(task => task.termId === term);
    const [first] = inTerm;
    const classCount = new Set(inTerm.map(task => task.classId)).size;
    if (!oversees || !first || classCount === 1) return inTerm.map(classTask);
    return [
      {
        ...classTask(first),
        subtitle: dotted(`${classCount} classes to finish`, progressOf(inTerm)),
        onPress: () =>
          navigation.navigate('AssessmentSummary', { term, frameworkId: first.frameworkId }),
      },
    ];
  });

  const nextTerm: DueTask = {
    key: 'term',
    icon: 'calendar-outline',
    title: 'Start the next term',
    subtitle: 'The last one has ended',
    onPress: () => navigation.navigate('Terms'),
  };
  return termEnded ? [nextTerm, ...rounds] : rounds;
};
