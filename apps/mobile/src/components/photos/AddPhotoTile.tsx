import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';
import { usePalette } from '@/config/theme';

interface AddPhotoTileProps {
  icon: IconName;
  title: string;
  busy: boolean;
  onPress: () => void;
}

export const AddPhotoTile = ({ icon, title, busy, onPress }: AddPhotoTileProps) => {
  const palette = usePalette();

  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      className="min-h-20 min-w-20 items-center justify-center gap-1 rounded-xl bg-action-tint px-1.5 active:opacity-60"
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette.action} />
      ) : (
        <Icon name={icon} size={22} color="action" />
      )}
      <Text variant="tiny" color="action">
        {title}
      </Text>
    </Pressable>
  );
};
