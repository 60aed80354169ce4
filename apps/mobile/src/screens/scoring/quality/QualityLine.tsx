import { memo, useState } from 'react';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { CRITICAL } from '@/components/quality/wording';
import { Badge, InlineMessage, Text } from '@/components/ui';
import { isLow, type QualityItem } from '@sprout/core';

import { EarlierAction } from './EarlierAction';
import { NotApplicableToggle } from './NotApplicableToggle';
import { PhotosButton } from './PhotosButton';
import type { ItemHistory } from './useHistory';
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
  history: ItemHistory | undefined;
  /** The record's day, on which a critical action item is due. */
  dayText: string;
  locked: boolean;
}

const MOST_BUTTONS = 10;

export const QualityLine = memo(({ form, item, history, dayText, locked }: QualityLineProps) => {
  const { mark, value, note, photoUrls, setMark, setPhotos } = useLine(form.target, item.id);
  const [addingPhotos, setAddingPhotos] = useState(false);
  const skipped = mark === 'notApplicable';
  const Score = item.maxScore <= MOST_BUTTONS ? ScoreButtons : ScoreNumber;
  const low = value !== null && isLow(value, item.maxScore);
  const why = history?.settles ? 'It has come back' : item.maxScore === 1 ? 'Not met' : 'Below 60%';

  return (
    <ScoreCard
      form={form}
      line={item}
      scored={mark !== null}
      meaning={skipped ? 'Not applicable' : undefined}
      earlier={history?.last}
      badge={item.critical && <Badge {...CRITICAL} />}
      actions={
        !locked && (
          <>
            {value !== null && <ClearButton subject={item.text} onClear={setMark} />}
            <NoteButton
              subject={item.text}
              hint="The teachers here and the principal can read this. Families cannot."
              target={form.target}
              lineId={item.id}
            />
            <PhotosButton subject={item.text} open={addingPhotos} onToggle={setAddingPhotos} />
            <NotApplicableToggle subject={item.text} checked={skipped} onChange={setMark} />
          </>
        )
      }
    >
      {history?.action && <EarlierAction group={history.action} />}
      <Score
        target={form.target}
        lineId={item.id}
        label={item.text}
        min={0}
        max={item.maxScore}
        disabled={locked}
      />
      {low && (
        <InlineMessage
          icon="flag"
          text={`${why}: raises an action item${item.critical ? `, due ${dayText}` : ''}`}
        />
      )}
      {value !== null && !low && history?.settles && (
        <InlineMessage tone="high" text="Confirms the fix" />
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
