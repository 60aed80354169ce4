import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useMembership } from '@/store/session';
import { announce } from '@/utils/announce';
import type { Observation } from '@sprout/core';

interface HomeSharingProps {
  observation: Observation;
}

/** Who reads a home observation, which its author can change. */
export const HomeSharing = ({
  observation: { id, authorId, sharedWithFamily },
}: HomeSharingProps) => {
  const isOwn = authorId === useMembership().userId;
  const update = useApiWrite('updateObservation');

  const toggle = async () =>
    announce(
      await update.run({ id, sharedWithFamily: !sharedWithFamily }),
      sharedWithFamily
        ? 'The other guardians can no longer read it'
        : 'The other guardians can read it now'
    );

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="caption" className="shrink grow">
        {sharedWithFamily
          ? 'Shared with all guardians'
          : `Only for ${isOwn ? 'you' : 'its author'} and the staff`}
      </Text>
      {isOwn && (
        <Button
          compact
          variant="plain"
          title={sharedWithFamily ? 'Stop sharing' : 'Share'}
          label={
            sharedWithFamily ? 'Stop sharing with other guardians' : 'Share with other guardians'
          }
          loading={update.busy}
          onPress={toggle}
        />
      )}
    </View>
  );
};
