import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card, Icon, Text } from '@/components/ui';
import { textBasis } from '@/config/text-room';
import type { Indicator } from '@sprout/core';

import type { ScoredFormHandle } from './useScoredForm';
import { focusScore } from '../score/focusScore';

interface ScoreCardProps {
  form: ScoredFormHandle;
  line: Indicator;
  scored: boolean;
  /** Beside the line's text. */
  badge?: ReactNode;
  /** What the present score means. */
  meaning?: string;
  /** The score of the time before. */
  earlier?: string;
  /** Icon buttons at the bottom right. */
  actions: ReactNode;
  children: ReactNode;
}

/** One line of a form. Its messages share a row of fixed height, so a tap moves nothing. */
export const ScoreCard = ({
  form,
  line,
  scored,
  badge,
  meaning,
  earlier,
  actions,
  children,
}: ScoreCardProps) => {
  const frame = useRef<View>(null);
  const missing = useStore(form.cursor, state => state.blocked && !scored);
  const pointed = useStore(form.cursor, state => state.pointedId === line.id && !scored);
  const resting = pointed ? 'border-action' : 'border-transparent';

  useEffect(() => {
    if (pointed && frame.current) focusScore(frame.current);
  }, [pointed]);

  return (
    <View ref={frame} role="group" aria-label={line.text} className="py-1.5">
      <Card
        bare
        className={`gap-2.5 rounded-xl border-field px-3 pt-3 ${missing ? 'border-low' : resting}`}
      >
        <View className="gap-0.5">
          <View className="flex-row items-start gap-2">
            <Text variant="strong" className="flex-1">
              {line.text}
            </Text>
            {badge}
          </View>
          {!!line.guidance && <Text variant="caption">{line.guidance}</Text>}
        </View>
        {children}
        <View className="-mr-2 -mt-1.5 mb-1.5 min-h-11 flex-row flex-wrap items-center justify-end">
          <View className="grow" style={textBasis(5.5)}>
            {missing && (
              <View className="flex-row items-center gap-1">
                <Icon name="alert-circle" size={15} color="low" />
                <Text variant="label" color="low" className="shrink">
                  Score this to submit
                </Text>
              </View>
            )}
            {!!meaning && (
              <Text variant="caption" color="ink">
                {meaning}
              </Text>
            )}
            {!!earlier && <Text variant="caption">{earlier}</Text>}
          </View>
          <View className="flex-row items-center">{actions}</View>
        </View>
      </Card>
    </View>
  );
};
