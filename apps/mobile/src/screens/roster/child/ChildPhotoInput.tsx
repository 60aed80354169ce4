import { useRef } from 'react';
import { View } from 'react-native';

import { PhotoProblem } from '@/components/photos/PhotoProblem';
import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { Button, IconButton } from '@/components/ui';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';

interface ChildPhotoInputProps {
  name: string;
  photoUrl: string | null;
  onChange: (photoUrl: string | null) => void;
}

export const ChildPhotoInput = ({ name, photoUrl, onChange }: ChildPhotoInputProps) => {
  const replaced = useRef(photoUrl);
  const { pick, busy, problem } = usePhotoPicker(lost => {
    if (lost === photoUrl) onChange(replaced.current);
  });

  const choose = async (source: 'camera' | 'library') => {
    const [photo] = await pick(source, 1);
    if (!photo) return;
    replaced.current = photoUrl;
    onChange(photo);
  };

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <ChildAvatar child={{ name, photoUrl }} size={64} />
        <Button
          title={photoUrl ? 'Change photo' : 'Add a photo'}
          variant="plain"
          compact
          loading={busy}
          className="mr-auto"
          onPress={() => choose('library')}
        />
        <IconButton
          icon="camera-outline"
          label="Take a photo"
          disabled={busy}
          onPress={() => choose('camera')}
        />
        {!!photoUrl && (
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            color="low"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <PhotoProblem problem={problem} />
    </>
  );
};
