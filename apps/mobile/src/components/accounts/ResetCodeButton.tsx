import { useState } from 'react';

import { Button, Card, InlineMessage, Text } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { LIMITS, type Membership } from '@sprout/core';

interface ResetCodeButtonProps {
  member: Membership;
}

export const ResetCodeButton = ({ member }: ResetCodeButtonProps) => {
  const create = useApiWrite('createResetCode');
  const [code, setCode] = useState<string>();
  const make = async () => {
    const outcome = await create.run({ id: member.id });
    if (outcome.ok) setCode(outcome.data.code);
  };

  return code ? (
    <Card bare className="items-center gap-1 rounded-xl px-3.5 py-5">
      <Text selectable variant="display" color="action">
        {code}
      </Text>
      <Text variant="caption" className="text-center">
        Give this to {member.displayName} alone. They tap “Forgot your password?” on Sign in and
        enter it with {member.phoneOrEmail}. It works once, for {LIMITS.resetMinutes} minutes.
      </Text>
    </Card>
  ) : (
    <>
      <Button
        title="Make a password reset code"
        icon="key-outline"
        variant="secondary"
        loading={create.busy}
        onPress={make}
      />
      <InlineMessage text={create.message} />
    </>
  );
};
