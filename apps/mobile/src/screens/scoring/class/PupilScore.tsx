import { memo } from 'react';
import { View } from 'react-native';

import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { Badge, Divider, Text } from '@/components/ui';
import { dotted } from '@/utils/wording';
import type { Framework } from '@sprout/core';

import { EvidenceButton } from './EvidenceButton';
import { hasIndicator } from './standing';
import { FAMILY_NOTE_HINT, lastTermOf, LEVEL_RANGE } from '../assessment/levels';
import type { Pupil } from '../assessment/usePupils';
import { ClearButton } from '../form/ClearButton';
import { NoteButton } from '../form/NoteButton';
import { useSubmitState } from '../form/useDraftState';
import { useLine } from '../form/useLine';
import { ScoreButtons } from '../score/ScoreButtons';

interface PupilScoreProps {
  pupil: Pupil;
  indicatorId: string;
  /** At the version of this child's draft. */
  framework: Framework | undefined;
  /** How many of the child's observations are linked to the indicator. */
  observations: number;
  first: boolean;
  last: boolean;
}

/** One child's row under an indicator. The rows together make one card. */
export const PupilScore = memo(
  ({ pupil, indicatorId, framework, observations, first, last }: PupilScoreProps) => {
    const { value, setMark } = useLine(pupil.target, indicatorId);
    const submit = useSubmitState(pupil.target);
    const locked = submit !== 'none';
    const { name, child } = pupil;
    const levels = hasIndicator(framework, indicatorId) ? framework?.levels : undefined;
    const caption = levels
      ? dotted(value !== null && levels[value - 1], lastTermOf(pupil, indicatorId))
      : 'Begun on an earlier version of the framework. Score this child under By child.';

    return (
      <View
        role="group"
        aria-label={name}
        className={`bg-card px-3.5 pb-3 ${first ? 'rounded-t-xl' : ''} ${last ? 'rounded-b-xl' : ''}`}
      >
        {!first && <Divider />}
        <View className="min-h-14 flex-row items-center py-1">
          {name !== child.name && (
            <View className="mr-2.5">
              <ChildAvatar child={child} />
            </View>
          )}
          <View className="flex-1">
            <Text variant="strong">{name}</Text>
            {!!caption && <Text variant="caption">{caption}</Text>}
          </View>
          {submit === 'queued' && <Badge text="Waiting to send" tone="action" />}
          {submit === 'done' && <Badge text="Submitted" tone="high" />}
          {!locked && levels && (
            <View className="-mr-2.5 flex-row">
              {value !== null && <ClearButton subject={name} onClear={setMark} />}
              {observations > 0 && (
                <EvidenceButton
                  childId={pupil.child.id}
                  indicatorId={indicatorId}
                  subject={name}
                  count={observations}
                />
              )}
              <NoteButton
                subject={name}
                hint={FAMILY_NOTE_HINT}
                target={pupil.target}
                lineId={indicatorId}
              />
            </View>
          )}
        </View>
        {levels && (
          <ScoreButtons
            target={pupil.target}
            lineId={indicatorId}
            label={name}
            {...LEVEL_RANGE}
            meanings={levels}
            disabled={locked}
          />
        )}
      </View>
    );
  }
);
PupilScore.displayName = 'PupilScore';
