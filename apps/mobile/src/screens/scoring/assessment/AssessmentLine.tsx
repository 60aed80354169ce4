import { memo } from 'react';

import { Text } from '@/components/ui';
import type { Indicator, IndicatorEvidence } from '@sprout/core';

import { Evidence } from './Evidence';
import { LevelGuide } from './LevelGuide';
import { FAMILY_NOTE_HINT, lastTermOf, LEVEL_RANGE } from './levels';
import type { Pupil } from './usePupils';
import { ClearButton } from '../form/ClearButton';
import { NoteButton } from '../form/NoteButton';
import { ScoreCard } from '../form/ScoreCard';
import { useLine } from '../form/useLine';
import type { ScoredFormHandle } from '../form/useScoredForm';
import { ScoreButtons } from '../score/ScoreButtons';

interface AssessmentLineProps {
  form: ScoredFormHandle;
  pupil: Pupil;
  indicator: Indicator;
  levels: readonly string[];
  evidence: IndicatorEvidence | undefined;
  locked: boolean;
}

export const AssessmentLine = memo(
  ({ form, pupil, indicator, levels, evidence, locked }: AssessmentLineProps) => {
    const { value, note, setMark } = useLine(form.target, indicator.id);
    const subject = indicator.text;

    return (
      <ScoreCard
        form={form}
        line={indicator}
        scored={value !== null}
        meaning={value === null ? undefined : `${value} · ${levels[value - 1]}`}
        earlier={lastTermOf(pupil, indicator.id)}
        actions={
          !locked && (
            <>
              {value !== null && <ClearButton subject={subject} onClear={setMark} />}
              <NoteButton
                subject={subject}
                hint={FAMILY_NOTE_HINT}
                target={form.target}
                lineId={indicator.id}
              />
            </>
          )
        }
      >
        <ScoreButtons
          target={form.target}
          lineId={indicator.id}
          label={subject}
          {...LEVEL_RANGE}
          meanings={levels}
          disabled={locked}
        />
        {indicator.levels && (
          <LevelGuide levels={levels} descriptions={indicator.levels} value={value} />
        )}
        {!!note && <Text numberOfLines={locked ? undefined : 4}>{note}</Text>}
        {evidence && <Evidence childId={pupil.child.id} subject={subject} evidence={evidence} />}
      </ScoreCard>
    );
  }
);
AssessmentLine.displayName = 'AssessmentLine';
