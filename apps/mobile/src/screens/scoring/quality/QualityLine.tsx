import { memo, useState } from 'react';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { InlineMessage, Text } from '@/components/ui';
import { isLow, type Mark, type QualityItem } from '@sprout/core';

import { NotApplicableToggle } from './NotApplicableToggle';
import { PhotosButton } from './PhotosButton';
import { ClearButton } from '../form/ClearButton';
import { NoteButton } from '../form/NoteButton';
import { ScoreCard } from '../form/ScoreCard';
import { useLine } from '../form/useLine';
import type { ScoredFormHandle } from '../form/useScoredForm';
import { ScoreButtons } from '../score/ScoreButtons';
import { ScoreNumber } from '../score/ScoreNumber';

interface QualityLineProps {
  form: ScoredFormHandle;
  item: QualityItem;
  lastMark: Mark;
  locked: boolean;
}

const MOST_BUTTONS = 10;

export const QualityLine = memo(({ form, item, lastMark, locked }: QualityLineProps) => {
  const { mark, value, note, photoUrls, setMark, setNote, setPhotos } = useLine(
    form.target,
    item.id
  );
  const [addingPhotos, setAddingPhotos] = useState(false);
  const skipped = mark === 'notApplicable';
  const Score = item.maxScore <= MOST_BUTTONS ? ScoreButtons : ScoreNumber;

  return (
    <ScoreCard
      form={form}
      line={item}
      scored={mark !== null}
      meaning={skipped ? 'Not applicable' : undefined}
      earlier={
        lastMark === null
          ? undefined
          : `Last visit: ${lastMark === 'notApplicable' ? 'N/A' : lastMark}`
      }
      actions={
        !locked && (
          <>
            {value !== null && <ClearButton subject={item.text} onClear={setMark} />}
            <NoteButton
              subject={item.text}
              hint="The class’s teachers and the principal can read this. Families cannot."
              note={note}
              onChange={setNote}
            />
            <PhotosButton subject={item.text} open={addingPhotos} onToggle={setAddingPhotos} />
            <NotApplicableToggle subject={item.text} checked={skipped} onChange={setMark} />
          </>
        )
      }
    >
      <Score
        target={form.target}
        lineId={item.id}
        label={item.text}
        min={0}
        max={item.maxScore}
        disabled={locked}
      />
      {value !== null && isLow(value, item.maxScore) && (
        <InlineMessage icon="flag" text="Below 60%: raises an action item" />
      )}
      {!!note && <Text numberOfLines={locked ? undefined : 4}>{note}</Text>}
      {(addingPhotos || photoUrls.length > 0) && (
        <PhotoStrip
          photos={photoUrls}
          max={addingPhotos ? undefined : photoUrls.length}
          onChange={locked ? undefined : setPhotos}
        />
      )}
    </ScoreCard>
  );
});
QualityLine.displayName = 'QualityLine';
