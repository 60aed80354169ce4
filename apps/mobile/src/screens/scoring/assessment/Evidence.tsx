import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { shortDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import type { IndicatorEvidence } from '@sprout/core';

import { LinkedObservations } from './LinkedObservations';

interface EvidenceProps {
  childId: string;
  subject: string;
  evidence: IndicatorEvidence;
}

/** The latest observation linked to an indicator. It opens them all. */
export const Evidence = memo(({ childId, subject, evidence }: EvidenceProps) => {
  const [open, setOpen] = useState(false);
  const { indicatorId, count, latest } = evidence;

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-2 rounded-lg bg-action-tint px-2.5 py-2 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="label" color="action">
            {countOf(count, 'observation')}
          </Text>
          <Text variant="caption" color="ink" numberOfLines={2}>
            {dotted(shortDay(latest.observedOn), latest.text)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} color="action" />
      </Pressable>
      {open && (
        <LinkedObservations {...{ childId, indicatorId, subject }} onClose={() => setOpen(false)} />
      )}
    </>
  );
});
Evidence.displayName = 'Evidence';
