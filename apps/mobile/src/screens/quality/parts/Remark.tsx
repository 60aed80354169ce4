import { View } from 'react-native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Text } from '@/components/ui';

interface RemarkProps {
  label: string;
  note: string | null | undefined;
  photos: readonly string[] | undefined;
}

/** What somebody wrote and photographed; nothing if they did neither. */
export const Remark = ({ label, note, photos = [] }: RemarkProps) =>
  note || photos.length > 0 ? (
    <View className="gap-1 border-l-2 border-line pl-2.5">
      <Text variant="tiny" color="muted">
        {label}
      </Text>
      {!!note && <Text>{note}</Text>}
      <PhotoStrip photos={photos} label={`${label}: photos`} />
    </View>
  ) : null;
