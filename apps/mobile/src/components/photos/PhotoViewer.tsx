import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton, Text } from '@/components/ui';
import { Layer } from '@/components/ui/Layer';
import { LayerHeading } from '@/components/ui/LayerHeading';
import { Overlays } from '@/components/ui/Overlays';

import { PrivateImage } from './PrivateImage';

interface PhotoViewerProps {
  photos: readonly string[];
  index: number;
  onShow: (index: number) => void;
  onClose: () => void;
  onRemove?: (photo: string) => void;
}

export const PhotoViewer = ({ photos, index, onShow, onClose, onRemove }: PhotoViewerProps) => {
  const insets = useSafeAreaInsets();
  const photo = photos[index];
  if (photo === undefined) return null;
  const title = `Photo ${index + 1} of ${photos.length}`;

  return (
    <Layer label={title} onDismiss={onClose}>
      <View
        className="flex-1 bg-page"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <LayerHeading title={title} onClose={onClose} />
        <PrivateImage
          photo={photo}
          size="full"
          label={title}
          contentFit="contain"
          className="flex-1"
          fallback={<Text color="muted">This photo could not be loaded.</Text>}
        />
        <View className="flex-row items-center justify-between gap-2 p-2">
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => onShow(index - 1)}
          />
          {onRemove && (
            <Button
              compact
              variant="danger"
              icon="trash-outline"
              title="Remove photo"
              onPress={() => onRemove(photo)}
            />
          )}
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => onShow(index + 1)}
          />
        </View>
      </View>
      <Overlays />
    </Layer>
  );
};
