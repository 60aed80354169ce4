import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { PrivateImage } from '@/components/photos/PrivateImage';
import { Icon } from '@/components/ui';

interface LeadPhotoProps {
  photos: readonly string[];
  label: string;
  className: string;
  contentFit?: 'contain';
  /** Laid over the photo. */
  children?: ReactNode;
}

/** An observation's first photo, shown large. It opens them all. */
export const LeadPhoto = ({ photos, label, children, ...look }: LeadPhotoProps) => {
  const [shown, setShown] = useState<number | null>(null);
  const [lead] = photos;
  if (lead === undefined) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setShown(0)}
        className="active:opacity-60"
      >
        <PrivateImage
          photo={lead}
          size={800}
          fallback={<Icon name="image-outline" size={28} />}
          {...look}
        />
        {children}
      </Pressable>
      {shown !== null && (
        <PhotoViewer
          photos={photos}
          index={shown}
          onShow={setShown}
          onClose={() => setShown(null)}
        />
      )}
    </>
  );
};
