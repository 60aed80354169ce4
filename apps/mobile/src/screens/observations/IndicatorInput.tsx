import { useState } from 'react';

import { IndicatorTags } from '@/components/observations/IndicatorTags';
import { Button, Card, Text } from '@/components/ui';
import { useIndicators } from '@/hooks/useIndicators';

import { IndicatorSheet } from './IndicatorSheet';

interface IndicatorInputProps {
  childId: string;
  linked: readonly string[];
  onChange: (indicatorIds: string[]) => void;
}

export const IndicatorInput = ({ childId, linked, onChange }: IndicatorInputProps) => {
  const { frameworks, textsOf } = useIndicators(childId);
  const [choosing, setChoosing] = useState(false);
  if (frameworks.length === 0) return null;

  return (
    <Card title="Indicators">
      {linked.length === 0 && (
        <Text variant="caption">
          Optional. A linked note shows beside its indicator when the teacher assesses.
        </Text>
      )}
      <IndicatorTags texts={textsOf(linked)} />
      <Button
        compact
        variant="secondary"
        title={linked.length > 0 ? 'Change indicators' : 'Link indicators'}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <IndicatorSheet {...{ frameworks, linked, onChange }} onClose={() => setChoosing(false)} />
      )}
    </Card>
  );
};
