import { memo, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/common';
import { Button, ButtonRow, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { Round } from '@/hooks/useRound';
import { dotted } from '@/utils/wording';
import { linesOf } from '@sprout/core';

import { IndicatorHeading } from './IndicatorHeading';
import { PupilScore } from './PupilScore';
import { firstOpenIndicator } from './standing';
import type { Versions } from './useVersions';
import { LevelKey } from '../assessment/LevelKey';
import { isToScore, type Pupil } from '../assessment/usePupils';
import { AttentionNotice } from '../form/AttentionNotice';
import { LineList } from '../form/LineList';
import { SaveState } from '../form/SaveState';

interface ByIndicatorProps {
  round: Round;
  pupils: Pupil[];
  versions: Versions;
  tabs: ReactNode;
  onDone: (view: 'child') => void;
}

/** One indicator for the whole class. It opens at the first that somebody still lacks. */
export const ByIndicator = memo(
  ({ round, pupils: all, versions, tabs, onDone }: ByIndicatorProps) => {
    const { domains, levels } = round.framework;
    const indicators = useMemo(() => domains.flatMap(linesOf), [domains]);
    const pupils = useMemo(() => all.filter(pupil => isToScore(round, pupil)), [all, round]);
    const targets = useMemo(() => pupils.map(pupil => pupil.target), [pupils]);
    const ids = useMemo(() => pupils.map(pupil => pupil.child.id), [pupils]);

    const [chosenId, choose] = useState(() => firstOpenIndicator(indicators, targets, versions));
    const place = Math.max(
      0,
      indicators.findIndex(({ id }) => id === chosenId)
    );
    const [previous, indicator, next] = [-1, 0, 1].map(step => indicators[place + step]);
    const domain = domains.find(one => one.indicators.some(({ id }) => id === indicator?.id));
    const evidence = useApiQuery(
      'getClassEvidence',
      indicator ? { id: round.schoolClass.id, indicatorId: indicator.id } : null
    ).data?.children;

    // With large text on a small phone, a pinned heading would leave the class no room.
    const [toolbarHeight, setToolbarHeight] = useState(0);
    const pinned = toolbarHeight < useWindowDimensions().height / 3;

    const renderLine = useCallback(
      (index: number) => {
        const pupil = pupils[index];
        return (
          pupil &&
          indicator && (
            <PupilScore
              pupil={pupil}
              indicatorId={indicator.id}
              framework={versions.get(pupil.target.version)}
              observations={evidence?.find(({ childId }) => childId === pupil.child.id)?.count ?? 0}
              first={index === 0}
              last={index === pupils.length - 1}
            />
          )
        );
      },
      [pupils, indicator, versions, evidence]
    );
    if (!indicator) return null;

    const toolbar = (
      <View className="gap-3" onLayout={event => setToolbarHeight(event.nativeEvent.layout.height)}>
        {tabs}
        <IndicatorHeading {...{ domains, indicator, targets, versions }} onChoose={choose} />
      </View>
    );

    return (
      <Screen
        title={round.schoolClass.name}
        subtitle={dotted(
          domain?.name,
          indicator.subgroup,
          `indicator ${place + 1} of ${indicators.length}`
        )}
        scroll={false}
        action={<SaveState targets={targets} />}
        toolbar={pinned && toolbar}
        footer={
          <>
            <AttentionNotice targets={targets} />
            <ButtonRow>
              <Button
                title="Previous"
                variant="secondary"
                disabled={!previous}
                onPress={() => choose(previous?.id)}
              />
              <Button
                title={next ? 'Next indicator' : 'Finish'}
                onPress={() => (next ? choose(next.id) : onDone('child'))}
              />
            </ButtonRow>
          </>
        }
      >
        <LineList
          key={indicator.id}
          ids={ids}
          renderLine={renderLine}
          header={
            <View className="gap-1.5 pb-1.5">
              {!pinned && toolbar}
              {!!indicator.guidance && (
                <Text variant="caption" color="ink">
                  {indicator.guidance}
                </Text>
              )}
              <LevelKey levels={levels} descriptions={indicator.levels} />
            </View>
          }
        />
      </Screen>
    );
  }
);
ByIndicator.displayName = 'ByIndicator';
