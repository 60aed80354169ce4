import { FormSheet } from '@/components/common';
import { RECORD_WORDS } from '@/components/quality/wording';
import { FormField, InlineMessage, Text } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { longDay } from '@/utils/dates';
import { countOf } from '@/utils/wording';
import { operations, type QualityResult } from '@sprout/core';

interface WithdrawSheetProps {
  result: QualityResult;
  onWithdrawn: () => void;
  onClose: () => void;
}

const schema = operations.withdrawQualityRecord.input.pick({ reason: true });

function lossesOf({ record, actionItems, settled }: QualityResult): string[] {
  const done = actionItems.filter(item => item.status === 'done').length;
  const replies = record.acknowledgements.filter(each => each.reply).length;
  return [
    'Its scores, notes and photos',
    actionItems.length > 0 &&
      countOf(actionItems.length, 'action item') +
        (done > 0 ? `, of which ${done} done, with any proof` : ''),
    replies > 0 && countOf(replies, 'teacher’s reply', 'teachers’ replies'),
    settled.length > 0 &&
      `Its verdict on ${countOf(settled.length, 'earlier fix', 'earlier fixes')}`,
  ].filter(loss => loss !== false);
}

export const WithdrawSheet = ({ result, onWithdrawn, onClose }: WithdrawSheetProps) => {
  const { id, kind, className, completedOn, dueOn } = result.record;
  const withdrawal = useApiWrite('withdrawQualityRecord');
  const state = useSubmitForm(schema, { reason: '' });
  const word = RECORD_WORDS[kind];

  const withdraw = () =>
    state.submit(
      ({ reason }) => withdrawal.run({ id, reason }),
      () => {
        toast('Withdrawn');
        onWithdrawn();
      }
    );

  return (
    <FormSheet
      title={`Withdraw this ${word}?`}
      saveTitle="Withdraw for good"
      onSave={() => void withdraw()}
      {...{ state, onClose }}
    >
      <Text>{`The ${word} of ${className} on ${longDay(completedOn!)} will be removed, and with it:`}</Text>
      {lossesOf(result).map(loss => (
        <Text key={loss} variant="strong">{`•  ${loss}`}</Text>
      ))}
      <InlineMessage
        tone="mid"
        text={`This cannot be undone.${dueOn ? ' The check will count as excused.' : ''} To mend a mistake, correct it instead.`}
      />
      <FormField
        control={state.control}
        name="reason"
        label="Reason"
        hint="Kept in the audit log with your name."
      />
    </FormSheet>
  );
};
