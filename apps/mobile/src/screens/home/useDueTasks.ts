import { useNavigation } from '@react-navigation/native';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/config/theme';
import { useLocalDrafts } from '@/hooks/useDraft';
import { LOCAL_MARKERS } from '@/screens/quality/wording';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import type { AssessmentTask, HomeSummary, QualityRecord } from '@sprout/core';

interface DueTask {
  key: string;
  icon: IconName;
  title: string;
  subtitle?: string;
  badge?: { text: string; tone: Tone };
  onPress: () => void;
}

const recordBadge = ({ overdue, dueOn }: QualityRecord, today: string): DueTask['badge'] => {
  if (overdue) return { text: 'Overdue', tone: 'low' };
  if (dueOn === today) return { text: 'Due today', tone: 'mid' };
  return dueOn
    ? { text: `Due ${shortDay(dueOn)}`, tone: 'neutral' }
    : { text: 'Draft', tone: 'mid' };
};

const progressOf = (classes: AssessmentTask[]): string => {
  const total = (field: 'submitted' | 'childCount' | 'drafts') =>
    classes.reduce((sum, task) => sum + task[field], 0);
  return dotted(
    `${total('submitted')} of ${total('childCount')} submitted`,
    total('drafts') > 0 && countOf(total('drafts'), 'draft')
  );
};

/** Home's "Due" rows. A teacher gets one for each check and class, and a principal their totals. */
export const useDueTasks = ({ today, termEnded, assessments, quality }: HomeSummary): DueTask[] => {
  const navigation = useNavigation();
  const { role, userId } = useMembership();
  const drafts = useLocalDrafts();
  const principal = role === 'principal';
  const { open, late, nextDueOn } = quality.actionItems;
  const openQuality = (part: 'dashboard' | 'actions') =>
    navigation.navigate('Tabs', { screen: 'Quality', params: { part } });

  // A check that was submitted here is no longer overdue or a draft, whatever the server last said.
  const localBadge = (recordId: string): DueTask['badge'] => {
    const holds = drafts.find(
      ({ target }) => target.kind === 'quality' && target.recordId === recordId
    )?.holds;
    return holds && holds !== 'changes' ? LOCAL_MARKERS[holds] : undefined;
  };

  const records = quality.records
    .filter(record => !principal || record.raterId === userId)
    .map((record): DueTask => ({
      key: record.id,
      icon: 'clipboard-outline',
      title: record.templateName,
      subtitle: dotted(
        record.className,
        record.overdue && record.dueOn && `due ${shortDay(record.dueOn)}`
      ),
      badge: localBadge(record.id) ?? recordBadge(record, today),
      onPress: () => navigation.navigate('QualityForm', { recordId: record.id }),
    }));

  // Started with no signal, so the server cannot list them yet.
  const unsent = drafts.flatMap(({ key, target, holds }): DueTask[] => {
    if (target.kind !== 'quality') return [];
    const { recordId, templateId, classId, label } = target;
    if (records.some(record => record.key === recordId)) return [];
    return [
      {
        key,
        icon: 'clipboard-outline',
        title: label,
        badge: LOCAL_MARKERS[holds],
        onPress: () => navigation.navigate('QualityForm', { recordId, templateId, classId }),
      },
    ];
  });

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
    if (!principal || !first || classCount === 1) return inTerm.map(classTask);
    return [
      {
        ...classTask(first),
        subtitle: dotted(`${classCount} classes to finish`, progressOf(inTerm)),
        onPress: () =>
          navigation.navigate('AssessmentSummary', { term, frameworkId: first.frameworkId }),
      },
    ];
  });

  const tasks: (DueTask | false)[] = [
    termEnded && {
      key: 'term',
      icon: 'calendar-outline',
      title: 'Start the next term',
      subtitle: 'The last one has ended',
      onPress: () => navigation.navigate('Terms'),
    },
    principal &&
      quality.overdueCount > 0 && {
        key: 'overdue',
        icon: 'alarm-outline',
        title: countOf(quality.overdueCount, 'self-check'),
        badge: { text: 'Overdue', tone: 'low' },
        onPress: () => openQuality('dashboard'),
      },
    ...records,
    ...unsent,
    ...rounds,
    open > 0 && {
      key: 'actions',
      icon: 'flag-outline',
      title: countOf(open, 'action item'),
      subtitle: nextDueOn
        ? `${nextDueOn < today ? 'Oldest was' : 'Next'} due ${shortDay(nextDueOn)}`
        : undefined,
      badge: late > 0 ? { text: `${late} late`, tone: 'low' } : undefined,
      onPress: () => (principal ? openQuality('actions') : navigation.navigate('ActionItems')),
    },
  ];
  return tasks.filter(task => task !== false);
};
