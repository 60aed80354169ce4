import { View } from 'react-native';

import { RowGroup, Text } from '@/components/ui';
import type { ReportOutline } from '@sprout/core';

type HighlightsProps = Pick<ReportOutline, 'strengths' | 'nextSteps'>;

export const Highlights = ({ strengths, nextSteps }: HighlightsProps) => (
  <RowGroup>
    {strengths.length > 0 && (
      <View className="gap-2 py-3.5">
        <Text role="heading" aria-level={2} variant="overline" color="high">
          Doing well
        </Text>
        {strengths.map(({ id, text }) => (
          <Text key={id}>{text}</Text>
        ))}
      </View>
    )}
    {nextSteps.length > 0 && (
      <View className="gap-2 py-3.5">
        <Text role="heading" aria-level={2} variant="overline" color="action">
          Working on next
        </Text>
        {nextSteps.map(({ id, text, atHome }) => (
          <View key={id} className="gap-1.5">
            <Text>{text}</Text>
            {!!atHome && (
              <View className="mb-1 rounded-lg bg-action-tint px-2.5 py-2">
                <Text variant="caption" color="ink">
                  <Text variant="label">Try at home:</Text> {atHome}
                </Text>
              </View>
            )}
          </View>
        ))}
      </View>
    )}
  </RowGroup>
);
