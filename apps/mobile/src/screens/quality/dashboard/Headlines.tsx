import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { monthText, RECORD_WORDS } from '@/components/quality/wording';
import { Card, ProgressBar, StatTile, Text, Titled } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { countOf } from '@/utils/wording';
import { formatPercent, type QualityDashboard, type TemplateFigures } from '@sprout/core';

import { monthAfter } from './figures';

interface HeadlinesProps {
  dashboard: QualityDashboard;
  template: TemplateFigures;
  onActions: () => void;
}

const unbroken = (text: string): string => text.replace(' ', '\u00a0');

export const Headlines = ({ dashboard, template, onActions }: HeadlinesProps) => {
  const navigation = useNavigation();
  const lastMonth = monthAfter(useToday().slice(0, 7), -1);
  const { overdueCount, actionItems } = dashboard;
  const { open, late, byMonth } = actionItems;
  const followUp = byMonth.find(({ month }) => month === lastMonth) ?? byMonth.at(-1);
  const records = countOf(template.records, RECORD_WORDS[template.kind]);
  const problems = followUp && `${monthText(followUp.month)}’s problems`;

  return (
    <Titled title="In figures">
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          value={formatPercent(template.average)}
          label={`Average of ${unbroken(records)}`}
        />
        <StatTile
          value={overdueCount}
          label="Overdue checks"
          color={overdueCount > 0 ? 'low' : 'ink'}
          onPress={() => navigation.navigate('SelfChecks')}
        />
        <StatTile
          value={open}
          label={late > 0 ? `Open actions, ${unbroken(`${late} late`)}` : 'Open actions'}
          onPress={onActions}
        />
      </View>
      {followUp && (
        <Card bare className="justify-center gap-1.5 rounded-xl p-2.5">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="caption">{problems}</Text>
            <Text variant="label">{`${followUp.done} of ${followUp.raised} fixed`}</Text>
          </View>
          <ProgressBar
            value={followUp.done}
            max={followUp.raised}
            label={`${problems} fixed`}
            tone="high"
          />
        </Card>
      )}
    </Titled>
  );
};
