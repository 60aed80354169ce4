import { FormSheet } from '@/components/common';
import { FormField } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { refreshMe } from '@/services/session';
import { operations } from '@sprout/core';

interface NameSheetProps {
  displayName: string;
  onClose: () => void;
}

export const NameSheet = ({ displayName, onClose }: NameSheetProps) => {
  const update = useApiWrite('updateMe');
  const state = useSubmitForm(operations.updateMe.input, { displayName });
  const save = () =>
    state.submit(async values => {
      const outcome = await update.run(values);
      if (outcome.ok) await refreshMe();
      return outcome;
    }, onClose);

  return (
    <FormSheet title="Change name" state={state} onSave={save} onClose={onClose}>
      <FormField
        control={state.control}
        name="displayName"
        label="Your name"
        hint="Colleagues and families see this name."
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
};
