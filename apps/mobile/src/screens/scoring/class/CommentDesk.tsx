import { type ReactNode, useMemo, useState } from 'react';

import { EmptyState, Screen } from '@/components/common';
import { Button, ButtonRow } from '@/components/ui';
import type { Round } from '@/hooks/useRound';
import { useTopOnChange } from '@/hooks/useTopOnChange';
import { useWidths } from '@/hooks/useWidths';
import { viewOf } from '@/services/sync/draft-views';

import { DeskPage } from './DeskPage';
import { roundLine } from './standing';
import type { Versions } from './useVersions';
import { isToScore, type Pupil } from '../assessment/usePupils';
import { AttentionNotice } from '../form/AttentionNotice';
import { SaveState } from '../form/SaveState';

interface CommentDeskProps {
  round: Round;
  pupils: Pupil[];
  versions: Versions;
  tabs: ReactNode;
  onDone: (view: 'child') => void;
}

/** From child to child through those who are not yet submitted. It opens at the first draft with no comment. */
export const CommentDesk = ({ round, pupils: all, versions, tabs, onDone }: CommentDeskProps) => {
  // Fixed on opening, so that a colleague's Submit does not take a child away in mid-sentence.
  const [ids] = useState(() =>
    all
      .filter(pupil => isToScore(round, pupil) && viewOf(pupil.target).status.submit === 'none')
      .map(pupil => pupil.child.id)
  );
  const pupils = useMemo(() => all.filter(pupil => ids.includes(pupil.child.id)), [all, ids]);
  const targets = useMemo(() => pupils.map(pupil => pupil.target), [pupils]);
  const [chosenId, choose] = useState(() => {
    const silent = pupils.filter(pupil => !viewOf(pupil.target).fields.comment.trim());
    return (silent.find(pupil => viewOf(pupil.target).status.started) ?? silent[0])?.child.id;
  });
  const place = Math.max(
    0,
    pupils.findIndex(pupil => pupil.child.id === chosenId)
  );
  const [previous, pupil, next] = [-1, 0, 1].map(step => pupils[place + step]);
  const framework = pupil && versions.get(pupil.target.version);
  const { laptop } = useWidths();
  const scrollRef = useTopOnChange(pupil?.child.id);

  return (
    <Screen
      scrollRef={scrollRef}
      title={round.schoolClass.name}
      subtitle={roundLine(round)}
      wide={laptop}
      action={<SaveState targets={targets} />}
      toolbar={tabs}
      footer={
        pupil && (
          <>
            <AttentionNotice targets={targets} />
            <ButtonRow>
              <Button
                title="Previous"
                variant="secondary"
                disabled={!previous}
                onPress={() => choose(previous?.child.id)}
              />
              <Button
                title={next ? 'Next child' : 'Finish'}
                onPress={() => (next ? choose(next.child.id) : onDone('child'))}
              />
            </ButtonRow>
          </>
        )
      }
    >
      {!pupil && <EmptyState icon="checkmark-done-outline" title="No comment is left to write" />}
      {pupil && framework && (
        <DeskPage
          key={pupil.child.id}
          {...{ round, pupil, framework }}
          place={`${place + 1} of ${pupils.length}`}
        />
      )}
    </Screen>
  );
};
