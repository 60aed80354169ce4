import { View } from 'react-native';

import { RowGroup, Text } from '@/components/ui';
import type { QualityRecord } from '@sprout/core';

interface VisitWordsProps {
  record: QualityRecord;
}

export const VisitWords = ({ record: { strengths, nextStep } }: VisitWordsProps) => {
  const parts = [
    { heading: 'What went well', color: 'high', text: strengths },
    { heading: 'Next step that we agreed', color: 'action', text: nextStep },
  ] as const;
  const written = parts.filter(({ text }) => text?.trim());

  return (
    written.length > 0 && (
      <RowGroup>
        {written.map(({ heading, color, text }) => (
          <View key={heading} className="gap-1.5 py-3">
            <Text role="heading" aria-level={2} variant="overline" color={color}>
              {heading}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      </RowGroup>
    )
  );
};
