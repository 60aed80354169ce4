import { useNavigation } from '@react-navigation/native';

import { LOCAL_MARKERS } from '@/components/quality/wording';
import { useCan } from '@/hooks/useCan';
import { useLocalDrafts } from '@/hooks/useDraft';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import type { HomeSummary, QualityRecord } from '@sprout/core';

import type { DueTask } from './due-task';

const recordBadge = ({ overdue, dueOn }: QualityRecord, today: string): DueTask['badge'] => {
  if (overdue) return { text: 'Overdue', tone: 'low' };
  if (dueOn === today) return { text: 'Due today', tone: 'mid' };
  return dueOn
    ? { text: `Due ${shortDay(dueOn)}`, tone: 'neutral' }
    : { text: 'Draft', tone: 'mid' };
};

/** A teacher gets a row for each check, and a principal their totals. */
export const useQualityTasks = ({ today, quality }: HomeSummary): DueTask[] => {
  const navigation = useNavigation();
  const { userId } = useMembership();
  const drafts = useLocalDrafts();
  const manages = useCan('quality.manage');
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
    .filter(record => !manages || record.raterId === userId)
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

  const tasks: (DueTask | false)[] = [
    manages &&
      quality.overdueCount > 0 && {
        key: 'overdue',
        icon: 'alarm-outline',
        title: countOf(quality.overdueCount, 'self-check'),
        badge: { text: 'Overdue', tone: 'low' },
        onPress: () => openQuality('dashboard'),
      },
    ...records,
    ...unsent,
    open > 0 && {
      key: 'actions',
      icon: 'flag-outline',
      title: countOf(open, 'action item'),
      subtitle: nextDueOn
        ? `${nextDueOn < today ? 'Oldest was' : 'Next'} due ${shortDay(nextDueOn)}`
        : undefined,
      badge: late > 0 ? { text: `${late} late`, tone: 'low' } : undefined,
      onPress: () => (manages ? openQuality('actions') : navigation.navigate('ActionItems')),
    },
  ];
  return tasks.filter(task => task !== false);
};
