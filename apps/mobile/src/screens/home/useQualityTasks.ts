import { useNavigation } from '@react-navigation/native';

import { groupRepeats } from '@/components/quality/action-groups';
import { usePlaceName } from '@/components/quality/usePlaceName';
import { CRITICAL, LOCAL_MARKERS, namesText, ownerText } from '@/components/quality/wording';
import { useCan } from '@/hooks/useCan';
import { useLocalDrafts } from '@/hooks/useDraft';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import type { HomeSummary, QualityRecord } from '@sprout/core';

import type { DueTask } from './due-task';

const recordBadge = (record: QualityRecord, today: string): DueTask['badge'] => {
  const { correcting, overdue, dueOn } = record;
  if (correcting) return { text: 'To correct', tone: 'mid' };
  if (overdue) return { text: 'Overdue', tone: 'low' };
  if (dueOn === today) return { text: 'Due today', tone: 'mid' };
  return dueOn
    ? { text: `Due ${shortDay(dueOn)}`, tone: 'neutral' }
    : { text: 'Draft', tone: 'mid' };
};

/** Of visits, and of missed checks. More visits move up as these are read. */
const MOST_ROWS = 3;
const QUOTED = 80;

/** The start of what somebody wrote. */
function quoted(text: string | null): string | undefined {
  const whole = text?.trim().replace(/\s+/g, ' ') ?? '';
  const letters = [...whole];
  return whole && `“${letters.slice(0, QUOTED).join('')}${letters.length > QUOTED ? '…' : ''}”`;
}

/** Critical items come first, then visits. A teacher gets a row for each check, and a principal their totals. */
export const useQualityTasks = ({ today, quality }: HomeSummary): DueTask[] => {
  const navigation = useNavigation();
  const { userId } = useMembership();
  const placeName = usePlaceName();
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

  const critical = groupRepeats(quality.critical).map(({ id, title, shown }): DueTask => ({
    key: id,
    icon: 'warning-outline',
    title,
    subtitle: dotted(
      placeName(shown),
      shown.assigneeId && ownerText(shown, userId),
      shown.late && `due ${shortDay(shown.dueOn)}`
    ),
    badge: CRITICAL,
    onPress: () => navigation.navigate('ActionItem', { actionId: id }),
  }));

  const visits = quality.visitsToRead.slice(0, MOST_ROWS).map((visit): DueTask => ({
    key: visit.id,
    icon: 'chatbubble-ellipses-outline',
    title: `Visit from ${namesText(visit.scorerNames)}`,
    subtitle: dotted(
      placeName(visit),
      visit.completedOn && shortDay(visit.completedOn),
      quoted(visit.strengths ?? visit.nextStep)
    ),
    badge: {
      text: visit.acknowledgements.some(each => each.userId === userId) ? 'Corrected' : 'New',
      tone: 'action',
    },
    onPress: () => navigation.navigate('QualityResult', { recordId: visit.id }),
  }));

  const totalled = manages || quality.overdueCount > MOST_ROWS;
  const records = quality.records
    .filter(
      record => record.raterId === userId || record.correcting || !(record.overdue && totalled)
    )
    .map((record): DueTask => ({
      key: record.id,
      icon: 'clipboard-outline',
      title: record.templateName,
      subtitle: dotted(
        placeName(record),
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
    ...critical,
    ...visits,
    quality.visitsDueCount > 0 && {
      key: 'visits',
      icon: 'calendar-outline',
      title: `${countOf(quality.visitsDueCount, 'visit')} due`,
      subtitle: `Next: ${namesText([...new Set(quality.visitsDue.map(due => due.className))].slice(0, 2))}`,
      onPress: () =>
        navigation.navigate('Tabs', {
          screen: 'Quality',
          params: { part: 'dashboard', show: 'visitsDue' },
        }),
    },
    totalled &&
      quality.overdueCount > 0 && {
        key: 'overdue',
        icon: 'alarm-outline',
        title: countOf(quality.overdueCount, 'self-check'),
        badge: { text: 'Overdue', tone: 'low' },
        onPress: () => (manages ? openQuality('dashboard') : navigation.navigate('SelfChecks')),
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
