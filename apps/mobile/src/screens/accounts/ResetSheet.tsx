import { FormSheet } from '@/components/common';
import { FormField, Text } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { signInWithCode } from '@/services/session';
import { LIMITS, operations } from '@sprout/core';

import { deviceCountry, LOGIN_INPUT, NEXT_INPUT, PASSWORD_INPUT } from './inputs';

interface ResetSheetProps {
  phoneOrEmail: string;
  onClose: () => void;
}

export const ResetSheet = ({ phoneOrEmail, onClose }: ResetSheetProps) => {
  const state = useSubmitForm(operations.redeemResetCode.input, {
    phoneOrEmail,
    country: deviceCountry(),
    code: '',
    newPassword: '',
  });
  const { control, form } = state;
  const save = () => state.submit(signInWithCode);

  return (
    <FormSheet
      title="Forgot your password?"
      saveTitle="Set password and sign in"
      state={state}
      onSave={save}
      onClose={onClose}
    >
      <Text color="muted">
        Ask your principal for a reset code, and enter it here. If you are a principal, or use this
        account in more than one kindergarten, ask whoever runs your Sprout server.
      </Text>
      <FormField
        {...LOGIN_INPUT}
        control={control}
        name="phoneOrEmail"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormField
        {...NEXT_INPUT}
        control={control}
        name="code"
        label="Reset code"
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        {...PASSWORD_INPUT}
        control={control}
        name="newPassword"
        label="New password"
        hint={`${LIMITS.passwordMin} characters or more. Your other devices will be signed out.`}
        autoComplete="new-password"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
};
