import { useState } from 'react';

import { excerptOf } from '@/components/books/pages';
import { QueryView } from '@/components/common';
import { ShowMore } from '@/components/common/ShowMore';
import { PrivateImage } from '@/components/photos/PrivateImage';
import { Button, CheckRow, RowGroup, Text, Titled } from '@/components/ui';
import { editField } from '@/services/sync/drafts';
import type { AssessmentTarget } from '@/services/sync/queue/draft';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { MOST_CHOSEN, type Observation } from '@sprout/core';

import { useMoments } from './useMoments';

interface MomentPickerProps {
  target: AssessmentTarget;
}

/** How many of the latest observations are offered before the teacher asks for all. */
const AT_FIRST = 4;

export const MomentPicker = ({ target }: MomentPickerProps) => {
  const { query, moments, momentIds } = useMoments(target);
  const [all, setAll] = useState(false);

  const row = ({
    id,
    text,
    photoUrls: [photo],
    observedOn,
    type,
    sharedWithFamily,
  }: Observation) => {
    const checked = momentIds.includes(id);
    return (
      <CheckRow
        key={id}
        title={excerptOf(text) || 'Without a note'}
        subtitle={dotted(
          shortDay(observedOn),
          type === 'home' && 'At home',
          !sharedWithFamily && 'Not shared with the whole family'
        )}
        leading={!!photo && <PrivateImage photo={photo} className="h-14 w-14 rounded-lg bg-line" />}
        checked={checked}
        disabled={!checked && (!sharedWithFamily || momentIds.length >= MOST_CHOSEN)}
        onChange={on =>
          editField(
            target,
            'momentIds',
            on ? [...momentIds, id] : momentIds.filter(other => other !== id)
          )
        }
      />
    );
  };

  return (
    <Titled title={`Moments for the report · ${momentIds.length} of ${MOST_CHOSEN}`}>
      <QueryView query={query}>
        {observations => {
          const latest = all ? observations : observations.slice(0, AT_FIRST);
          const older = moments.filter(({ id }) => !latest.some(each => each.id === id));
          return (
            <>
              {observations.length === 0 && (
                <Text color="muted" className="px-1">
                  Nothing has been observed yet. An observation with a photo makes a good moment.
                </Text>
              )}
              <RowGroup>{[...latest, ...older].map(row)}</RowGroup>
              {all && <ShowMore query={query} />}
              {latest.length < observations.length && (
                <Button
                  title="Earlier observations"
                  variant="plain"
                  compact
                  onPress={() => setAll(true)}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Titled>
  );
};
