import { useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { type PhotoSource, usePicking } from '@/services/photos/pick';
import { LIMITS } from '@sprout/core';

import { AddPhotoTile } from './AddPhotoTile';
import { PhotoProblem } from './PhotoProblem';
import { PhotoViewer } from './PhotoViewer';
import { PrivateImage } from './PrivateImage';

interface PhotoStripProps {
  photos: readonly string[];
  /** With this, photos can be added, and removed in the viewer. */
  onChange?: (photos: string[]) => void;
  max?: number;
  label?: string;
}

export const PhotoStrip = ({
  photos,
  onChange,
  max = LIMITS.photos,
  label = 'Photos',
}: PhotoStripProps) => {
  const [shown, setShown] = useState<number | null>(null);
  // While the picker is open, a queued photo may be uploaded and so change its address.
  const latest = useRef({ photos, onChange });
  useEffect(() => {
    latest.current = { photos, onChange };
  });
  const change = (next: string[]) => {
    latest.current.photos = next;
    latest.current.onChange?.(next);
  };
  const drop = (photo: string) => change(latest.current.photos.filter(other => other !== photo));
  const { pick, busy, problem } = usePhotoPicker(drop);
  const hasRescued = usePicking(({ rescued }) => rescued.length > 0);
  if (photos.length === 0 && !onChange) return null;

  const add = async (source: PhotoSource) => {
    const added = await pick(source, max - photos.length);
    if (added.length > 0) change([...latest.current.photos, ...added]);
  };
  const remove = (photo: string) => {
    setShown(null);
    drop(photo);
  };

  return (
    <View className="gap-2">
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <Pressable
            key={photo}
            role="button"
            aria-label={`Photo ${index + 1} of ${photos.length}`}
            onPress={() => setShown(index)}
            className="active:opacity-60"
          >
            <PrivateImage
              photo={photo}
              className="h-20 w-20 rounded-xl bg-line"
              fallback={<Icon name="image-outline" size={24} />}
            />
          </Pressable>
        ))}
        {onChange && photos.length < max && (
          <>
            {hasRescued && (
              <AddPhotoTile
                icon="arrow-undo-outline"
                title="Add last photo"
                busy={busy}
                onPress={() => add('rescued')}
              />
            )}
            <AddPhotoTile
              icon="camera-outline"
              title="Take photo"
              busy={busy}
              onPress={() => add('camera')}
            />
            <AddPhotoTile
              icon="images-outline"
              title="Add photo"
              busy={busy}
              onPress={() => add('library')}
            />
          </>
        )}
      </View>
      <PhotoProblem problem={problem} />
      {shown !== null && (
        <PhotoViewer
          photos={photos}
          index={shown}
          onShow={setShown}
          onClose={() => setShown(null)}
          onRemove={onChange && remove}
        />
      )}
    </View>
  );
};
