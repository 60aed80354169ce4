import { FormSheet } from '@/components/common';
import { FormField } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { checkAccount } from '@/services/account';
import { toast } from '@/store/overlays';
import { operations } from '@sprout/core';

import { deviceCountry, LOGIN_INPUT, PASSWORD_INPUT } from './inputs';

interface LoginSheetProps {
  onClose: () => void;
}

export const LoginSheet = ({ onClose }: LoginSheetProps) => {
  const change = useApiWrite('changeLogin');
  const state = useSubmitForm(operations.changeLogin.input, {
    phoneOrEmail: '',
    country: deviceCountry(),
    password: '',
  });
  const save = () =>
    state.submit(change.run, ({ phoneOrEmail }) => {
      checkAccount();
      onClose();
      toast(`You now sign in as ${phoneOrEmail}`);
    });

  return (
    <FormSheet title="Change phone or e-mail" state={state} onSave={save} onClose={onClose}>
      <FormField
        {...LOGIN_INPUT}
        control={state.control}
        name="phoneOrEmail"
        label="New phone or e-mail"
        hint="You will sign in with this. Nothing is sent to it, so check the spelling."
        onSubmitEditing={() => state.form.setFocus('password')}
      />
      <FormField
        {...PASSWORD_INPUT}
        control={state.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
};
