import { Button, Disclosure, Sheet, Titled } from '@/components/ui';
import { confirm } from '@/store/overlays';

import { HighlightPicker } from './HighlightPicker';
import { MomentPicker } from './MomentPicker';
import { ReportPreview } from './ReportPreview';
import { submitLater } from './submit-later';
import type { DraftReportProps } from './useDraftReport';
import { useSubmitWording } from './useSubmitWording';
import { DraftText } from '../form/DraftText';
import { useIsComplete } from '../form/useDraftState';
import type { ScoredFormHandle } from '../form/useScoredForm';

interface ReviewSheetProps extends DraftReportProps {
  form: ScoredFormHandle;
  onClose: () => void;
}

/** The last step before Submit: the comment, above the report as the family will see it. */
export const ReviewSheet = ({ form, onClose, ...draft }: ReviewSheetProps) => {
  const { round, pupil, framework } = draft;
  const { target } = pupil;
  const complete = useIsComplete(form);
  const { outcome, early } = useSubmitWording(round.term);

  const submit = async () => {
    const send = submitLater(target);
    const question = { title: 'Submit before the term begins?', confirmLabel: 'Submit anyway' };
    if (early && !(await confirm({ ...question, message: early }))) return;
    if (send()) onClose();
  };

  return (
    <Sheet
      visible
      title={pupil.name}
      onClose={onClose}
      footer={
        complete ? (
          <Button title="Submit report" onPress={() => void submit()} />
        ) : (
          <Button title="Back to scoring" variant="secondary" onPress={onClose} />
        )
      }
    >
      <DraftText
        target={target}
        field="comment"
        label="Comment for the family"
        hint={`Saved as you type. ${outcome}`}
      />
      <Disclosure summary="Choose moments, strengths and next steps">
        <MomentPicker target={target} />
        <HighlightPicker target={target} framework={framework} />
      </Disclosure>
      <Titled title="As the family will see it">
        <ReportPreview {...draft} />
      </Titled>
    </Sheet>
  );
};
