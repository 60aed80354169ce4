import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhotoSource } from '@/hooks/usePhotoSource';
import type { PhotoSize } from '@/services/photos/photo-copies';

interface PrivateImageProps {
  photo: string;
  /** The copy's width in pixels; the smallest by default. */
  size?: PhotoSize;
  /** Without one the photo is decorative. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  className?: string;
  /** Drawn when the photo cannot be loaded. */
  fallback?: ReactNode;
}

export const PrivateImage = ({
  photo,
  size = 320,
  label = '',
  contentFit = 'cover',
  className = 'h-full w-full',
  fallback,
}: PrivateImageProps) => {
  const uri = usePhotoSource(photo, size);
  const [undrawable, setUndrawable] = useState<string>();
  const failed = uri === null || (uri !== undefined && uri === undrawable);

  return (
    <View className={`items-center justify-center overflow-hidden ${className}`}>
      {failed && fallback}
      {!failed && uri && (
        <Image
          key={photo}
          source={uri}
          cachePolicy="memory"
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={contentFit}
          onError={() => setUndrawable(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};
