import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow, IconButton, InlineMessage } from '@/components/ui';
import { readStatus, useDraftValue } from '@/hooks/useDraft';
import { toast } from '@/store/overlays';

import { QueuedNotice } from '../form/QueuedNotice';
import { useIsComplete, type SubmitState } from '../form/useDraftState';
import type { ScoredFormHandle } from '../form/useScoredForm';

interface AssessmentButtonsProps {
  form: ScoredFormHandle;
  submit: SubmitState;
  nextChild: ReactNode;
  onReview: () => void;
}

export const AssessmentButtons = ({
  form,
  submit,
  nextChild,
  onReview,
}: AssessmentButtonsProps) => {
  const navigation = useNavigation();
  const { target } = form;
  const complete = useIsComplete(form);
  const reportId = useDraftValue([target], ([view]) => view?.status.reportId);

  // Every tap is already saved, so this only says so and leaves.
  const saveDraft = () => {
    const { save, started } = readStatus(target);
    if (save === 'notStored') {
      return toast('This device could not store the draft. Stay here until it is sent.', 'failed');
    }
    if (started) toast(save === 'onDevice' ? 'Draft saved on this device' : 'Draft saved');
    navigation.goBack();
  };

  if (submit === 'none') {
    return (
      <View className="flex-row items-center gap-2.5">
        <IconButton
          icon="arrow-down"
          label="Next unscored"
          disabled={complete}
          className="bg-action-tint"
          onPress={form.jumpToUnscored}
        />
        <Button title="Save draft" variant="secondary" className="flex-1" onPress={saveDraft} />
        <Button
          title="Submit"
          className="flex-1"
          onPress={() => form.checkComplete() && onReview()}
        />
      </View>
    );
  }
  return (
    <>
      {submit === 'queued' ? (
        <QueuedNotice target={target} />
      ) : (
        <InlineMessage tone="high" text="Submitted. Only a principal can reopen it." />
      )}
      <ButtonRow>
        {!!reportId && (
          <Button
            title="Open report"
            variant="secondary"
            onPress={() => navigation.navigate('Report', { reportId })}
          />
        )}
        {nextChild}
      </ButtonRow>
    </>
  );
};
