import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button, ButtonRow, InlineMessage } from '@/components/ui';
import { readEntries, useDraftValue } from '@/hooks/useDraft';
import type { RouteProps } from '@/navigation/types';
import { submitDraft } from '@/services/sync/drafts';
import { toast } from '@/store/overlays';
import { type Dimension, overallTotal } from '@sprout/core';

import { QueuedNotice } from '../form/QueuedNotice';
import { type SubmitState, useIsComplete } from '../form/useDraftState';
import type { ScoredFormHandle } from '../form/useScoredForm';

interface QualityButtonsProps {
  form: ScoredFormHandle<Dimension>;
  recordId: string;
  submit: SubmitState;
  /** The day in its field cannot be stored. */
  badDay: boolean;
}

export const QualityButtons = ({ form, recordId, submit, badDay }: QualityButtonsProps) => {
  const { target, groups } = form;
  const navigation = useNavigation<RouteProps<'QualityForm'>['navigation']>();
  const focused = useIsFocused();
  const complete = useIsComplete(form);
  const sending = useDraftValue(
    [target],
    ([view]) => submit === 'queued' && view?.status.save === 'saving'
  );

  // A record that was already submitted when it was opened stays on screen, read-only.
  const [awaited, setAwaited] = useState(false);
  if (submit === 'queued' && !awaited) setAwaited(true);
  useEffect(() => {
    if (awaited && focused && submit === 'done') navigation.replace('QualityResult', { recordId });
  }, [awaited, focused, submit, navigation, recordId]);

  const send = () => {
    if (!form.checkComplete()) return;
    if (badDay) toast('Correct the day first, at the end of the form.', 'failed');
    else if (overallTotal(groups, readEntries(target)).of > 0) submitDraft(target);
    else toast('Score at least one item. They cannot all be not applicable.', 'failed');
  };

  if (submit === 'queued') {
    return (
      <>
        <QueuedNotice target={target} />
        {/* It takes the place of Submit, where a double tap would close the form before the result. */}
        <Button title="Close" variant="secondary" disabled={sending} onPress={navigation.goBack} />
      </>
    );
  }
  if (submit === 'done') {
    return (
      <>
        <InlineMessage tone="high" text="Submitted, so it can no longer be changed." />
        <Button
          title="See the result"
          onPress={() => navigation.replace('QualityResult', { recordId })}
        />
      </>
    );
  }
  return (
    <ButtonRow>
      <Button
        title="Next unscored"
        variant="secondary"
        disabled={complete}
        onPress={form.jumpToUnscored}
      />
      <Button title="Submit" onPress={send} />
    </ButtonRow>
  );
};
