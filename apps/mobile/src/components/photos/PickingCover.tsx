import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/config/theme';
import { usePicking } from '@/services/photos/pick';

/** Takes every tap until a picker has answered, so that no form is saved without its photos. */
export const PickingCover = () => {
  const palette = usePalette();
  const giveUp = usePicking(state => state.giveUp);
  if (!giveUp) return null;

  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim">
      <View role="status" className="items-center gap-2 rounded-2xl bg-card px-8 pb-2 pt-6">
        <ActivityIndicator aria-hidden color={palette.action} />
        <Text>Adding photos…</Text>
        <Button
          title="Cancel"
          label="Cancel adding photos"
          variant="plain"
          compact
          onPress={giveUp}
        />
      </View>
    </View>
  );
};
