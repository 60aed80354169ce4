import { useNavigation } from '@react-navigation/native';

import { QueryView } from '@/components/common';
import { usePlaceName } from '@/components/quality/usePlaceName';
import { firstFew } from '@/components/quality/wording';
import { Badge, Icon, type IconName, InlineMessage, ListRow, Titled } from '@/components/ui';
import { useMembership } from '@/store/session';
import { countOf, dotted } from '@/utils/wording';
import { actionTitle, formatFigure, type OutputOf, type QualityDashboard } from '@sprout/core';

import { useAttention } from './useAttention';
import { FewRows } from '../parts/FewRows';

interface NeedsYouNowProps {
  dashboard: QualityDashboard;
  onActions: () => void;
  onVisitsDue: () => void;
}

const mark = (name: IconName, color: 'low' | 'mid') => <Icon {...{ name, color }} size={20} />;

/** As of today, over every checklist. */
export const NeedsYouNow = ({ dashboard, onActions, onVisitsDue }: NeedsYouNowProps) => {
  const navigation = useNavigation();
  const { userId } = useMembership();
  const placeName = usePlaceName();
  const { overdueCount, actionItems } = dashboard;

  const rows = ({ critical, slipping, visitsDue, overdue }: OutputOf<'getQualityAttention'>) => {
    const urgent = [
      ...critical.map(item => (
        <ListRow
          key={item.id}
          leading={mark('warning', 'low')}
          title={actionTitle(item)}
          subtitle={dotted(placeName(item), item.assigneeId === userId ? 'You' : item.assigneeName)}
          trailing={<Badge text="Critical" tone="low" />}
          onPress={() => navigation.navigate('ActionItem', { actionId: item.id })}
        />
      )),
      ...slipping.map(({ templateId, classId, className, best, latest, dimensions }) => (
        <ListRow
          key={templateId + classId}
          leading={mark('trending-down', 'low')}
          title={`${className} is slipping`}
          subtitle={dotted(
            `${formatFigure(best)} to ${formatFigure(latest)}`,
            dimensions.length > 0 && `most in ${dimensions.join(' and ')}`
          )}
          onPress={() => navigation.navigate('PlaceQuality', { classId, templateId })}
        />
      )),
    ];
    const waiting = [
      visitsDue.length > 0 && (
        <ListRow
          key="visits"
          leading={mark('calendar-outline', 'mid')}
          title={`${countOf(visitsDue.length, 'visit')} due`}
          subtitle={firstFew([...new Set(visitsDue.map(visit => visit.className))], 2)}
          onPress={onVisitsDue}
        />
      ),
      overdueCount > 0 && (
        <ListRow
          key="checks"
          leading={mark('time-outline', 'mid')}
          title={`${countOf(overdueCount, 'self-check')} overdue`}
          subtitle={
            [...new Set(overdue.map(placeName))].join(', ') +
            (overdueCount > overdue.length ? '…' : '')
          }
          onPress={() => navigation.navigate('SelfChecks')}
        />
      ),
      actionItems.late > 0 && (
        <ListRow
          key="actions"
          leading={mark('flag-outline', 'mid')}
          title={`${countOf(actionItems.late, 'action item')} late`}
          onPress={onActions}
        />
      ),
    ].filter(row => row !== false);

    return urgent.length + waiting.length === 0 ? (
      <InlineMessage tone="high" text="Nothing is critical, slipping or overdue." />
    ) : (
      <FewRows items={urgent} first={3} row={row => row} after={waiting} />
    );
  };

  return (
    <Titled title="Needs you now">
      <QueryView query={useAttention()}>{rows}</QueryView>
    </Titled>
  );
};
