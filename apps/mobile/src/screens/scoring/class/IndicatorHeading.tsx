import { useState } from 'react';
import { Pressable } from 'react-native';

import { Icon, PickerSheet, Text } from '@/components/ui';
import type { DraftTarget } from '@/services/sync/queue/draft';
import type { Domain, Indicator } from '@sprout/core';

import { isScored, targetsWith } from './standing';
import type { Versions } from './useVersions';
import { ScoredCount } from '../form/ScoredCount';
import { useDraftsSummary } from '../form/useDraftState';

interface IndicatorHeadingProps {
  domains: Domain[];
  indicator: Indicator;
  targets: readonly DraftTarget[];
  versions: Versions;
  onChoose: (indicatorId: string) => void;
}

/** Stays in view above the class, with how many are scored. It opens the list of indicators. */
export const IndicatorHeading = ({
  domains,
  indicator: { id, text },
  targets,
  versions,
  onChoose,
}: IndicatorHeadingProps) => {
  const [picking, setPicking] = useState(false);
  const concerned = targetsWith(id, targets, versions);
  const scored = useDraftsSummary(
    concerned,
    views => views.filter(view => isScored(view, id)).length
  );

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Indicator: ${text}`}
        onPress={() => setPicking(true)}
        className="-my-2 min-h-11 flex-row items-center gap-2 py-1 active:opacity-60"
      >
        <Text variant="title" className="flex-1">
          {text}
        </Text>
        <Icon name="chevron-down" color="action" />
      </Pressable>
      <ScoredCount scored={scored} total={concerned.length} />
      {picking && (
        <PickerSheet
          visible
          title="Indicator"
          options={domains.flatMap(({ name, indicators }) =>
            indicators.map(one => ({ value: one.id, label: one.text, hint: name }))
          )}
          value={id}
          onChange={onChoose}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};
