import { FormSheet } from '@/components/common';
import { FormField } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { LIMITS, operations } from '@sprout/core';

import { NEXT_INPUT, PASSWORD_INPUT } from './inputs';

interface PasswordSheetProps {
  onClose: () => void;
}

export const PasswordSheet = ({ onClose }: PasswordSheetProps) => {
  const change = useApiWrite('changePassword');
  const state = useSubmitForm(operations.changePassword.input, {
    currentPassword: '',
    newPassword: '',
  });
  const save = () =>
    state.submit(change.run, () => {
      onClose();
      toast('Password changed');
    });

  return (
    <FormSheet title="Change password" state={state} onSave={save} onClose={onClose}>
      <FormField
        {...PASSWORD_INPUT}
        {...NEXT_INPUT}
        control={state.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        onSubmitEditing={() => state.form.setFocus('newPassword')}
      />
      <FormField
        {...PASSWORD_INPUT}
        control={state.control}
        name="newPassword"
        label="New password"
        hint={`${LIMITS.passwordMin} characters or more. Your other devices will be signed out.`}
        autoComplete="new-password"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
};
