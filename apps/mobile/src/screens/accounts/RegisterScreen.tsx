import { Button, FormField, InlineMessage, Text } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { RouteProps } from '@/navigation/types';
import { register } from '@/services/session';
import { LIMITS, operations } from '@sprout/core';

import { deviceCountry, LOGIN_INPUT, NEXT_INPUT, PASSWORD_INPUT } from './inputs';
import { Welcome } from './Welcome';

export const RegisterScreen = ({ navigation }: RouteProps<'Register'>) => {
  const { form, control, submit, saving, failure } = useSubmitForm(operations.register.input, {
    displayName: '',
    phoneOrEmail: '',
    country: deviceCountry(),
    password: '',
  });
  const send = () => submit(register);

  return (
    <Welcome
      tagline="For principals, teachers and parents"
      links={
        <>
          <Text color="muted">Already registered?</Text>
          <Button
            title="Sign in"
            variant="plain"
            compact
            onPress={() => navigation.popTo('SignIn')}
          />
        </>
      }
    >
      <FormField
        {...NEXT_INPUT}
        control={control}
        name="displayName"
        label="Your name"
        icon="happy-outline"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('phoneOrEmail')}
      />
      <FormField
        {...LOGIN_INPUT}
        control={control}
        name="phoneOrEmail"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...PASSWORD_INPUT}
        control={control}
        name="password"
        label="Password"
        hint={`${LIMITS.passwordMin} characters or more`}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={send}
      />
      <InlineMessage text={failure} />
      <Button title="Create account" loading={saving} onPress={send} />
    </Welcome>
  );
};
