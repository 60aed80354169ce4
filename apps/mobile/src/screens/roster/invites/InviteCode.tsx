import { Button, ButtonRow, Card, Text } from '@/components/ui';
import { shortDay } from '@/utils/dates';
import type { Invite } from '@sprout/core';

import { useInviteSharing } from './useInviteSharing';

interface InviteCodeProps {
  invite: Invite;
  onAnother: () => void;
}

export const InviteCode = ({ invite, onAnother }: InviteCodeProps) => {
  const { verb, icon, share, captionOf } = useInviteSharing();

  return (
    <>
      <Card bare className="items-center gap-1 rounded-xl px-3.5 py-5">
        <Text variant="strong" className="text-center">
          {captionOf(invite)}
        </Text>
        <Text selectable variant="hero" color="action" className="tracking-[4px]">
          {invite.code}
        </Text>
        <Text variant="caption" className="text-center">
          Works once, until {shortDay(invite.expiresAt)}
        </Text>
      </Card>
      <ButtonRow>
        <Button title="Another code" variant="secondary" onPress={onAnother} />
        <Button title={`${verb} invite`} icon={icon} onPress={() => share(invite)} />
      </ButtonRow>
    </>
  );
};
