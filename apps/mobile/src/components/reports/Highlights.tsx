import { View } from 'react-native';

import { Badge, RowGroup, Text, Titled } from '@/components/ui';
import { textBasis } from '@/config/text-room';
import type { ReportOutline } from '@sprout/core';

type HighlightsProps = Pick<ReportOutline, 'strengths' | 'nextSteps'>;

export const Highlights = ({ strengths, nextSteps }: HighlightsProps) => {
  const rows = [
    ...strengths.map(line => ({ line, kind: 'Strength', tone: 'high' as const })),
    ...nextSteps.map(line => ({ line, kind: 'Next step', tone: 'action' as const })),
  ];
  if (rows.length === 0) return null;

  return (
    <Titled title="Strengths and next steps">
      <RowGroup>
        {rows.map(({ line, kind, tone }) => (
          <View key={line.id} className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1 py-3">
            <Badge text={kind} tone={tone} className="min-w-20" />
            <Text className="shrink grow" style={textBasis(9)}>
              {line.text}
            </Text>
          </View>
        ))}
      </RowGroup>
    </Titled>
  );
};
