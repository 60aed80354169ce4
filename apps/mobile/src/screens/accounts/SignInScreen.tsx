import { useState } from 'react';

import { Button, FormField, InlineMessage, Text } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { RouteProps } from '@/navigation/types';
import { signIn } from '@/services/session';
import { operations } from '@sprout/core';

import { deviceCountry, LOGIN_INPUT, PASSWORD_INPUT } from './inputs';
import { ResetSheet } from './ResetSheet';
import { ServerSheet } from './ServerSheet';
import { Welcome } from './Welcome';

export const SignInScreen = ({ navigation }: RouteProps<'SignIn'>) => {
  const [sheet, setSheet] = useState<'server' | 'reset'>();
  const close = () => setSheet(undefined);
  const { form, control, submit, saving, failure } = useSubmitForm(operations.login.input, {
    phoneOrEmail: '',
    country: deviceCountry(),
    password: '',
  });
  const send = () => submit(signIn);

  return (
    <Welcome
      tagline="Sign in to your kindergarten"
      links={
        <>
          <Text color="muted">New here?</Text>
          <Button
            title="Register"
            variant="plain"
            compact
            onPress={() => navigation.navigate('Register')}
          />
          <Text color="muted" aria-hidden>
            ·
          </Text>
          <Button title="Server" variant="plain" compact onPress={() => setSheet('server')} />
        </>
      }
    >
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
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={send}
      />
      <InlineMessage text={failure} />
      <Button title="Sign in" loading={saving} onPress={send} />
      <Button
        title="Forgot your password?"
        variant="plain"
        compact
        onPress={() => setSheet('reset')}
      />
      {sheet === 'server' && <ServerSheet onClose={close} />}
      {sheet === 'reset' && (
        <ResetSheet phoneOrEmail={form.getValues('phoneOrEmail')} onClose={close} />
      )}
    </Welcome>
  );
};
