import { FormSheet } from '@/components/common';
import { FormField, Text } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { type GrowthBook, operations, type Report } from '@sprout/core';

interface ReopenSheetProps {
  report: Report;
  books: readonly GrowthBook[];
  onReopened: () => void;
  onClose: () => void;
}

const KEPT = 'The scores, notes and comment are kept as a draft.';

function consequences(held: boolean, books: readonly GrowthBook[]): string {
  if (held) return `The family has not seen this report. ${KEPT}`;
  const always = `This report is deleted, and the family no longer has it. ${KEPT}`;
  if (books.length === 0) return always;
  const which = books.length === 1 ? 'This growth book' : 'These growth books';
  const titles = books.map(({ title }) => `“${title}”`).join(', ');
  return `${always}\n\n${which} will show “Item removed” in its place: ${titles}. A book’s author is offered the corrected report.`;
}

export const ReopenSheet = ({ report, books, onReopened, onClose }: ReopenSheetProps) => {
  const held = report.releasedAt === null;
  const reopen = useApiWrite('reopenAssessment');
  const state = useSubmitForm(operations.reopenAssessment.input, {
    id: report.assessmentId,
    note: '',
  });
  const save = () =>
    state.submit(reopen.run, () => {
      toast(held ? 'Sent back to the teachers' : 'Reopened as a draft');
      onClose();
      onReopened();
    });

  return (
    <FormSheet
      title={held ? 'Send this report back?' : 'Reopen this assessment?'}
      saveTitle={held ? 'Send it back' : 'Reopen'}
      state={state}
      onSave={save}
      onClose={onClose}
    >
      <Text>{consequences(held, books)}</Text>
      <FormField
        control={state.control}
        name="note"
        label="Note for the teachers (optional)"
        hint="They find it on Home and on the draft. The family never sees it."
        multiline
      />
    </FormSheet>
  );
};
