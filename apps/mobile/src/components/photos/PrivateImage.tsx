import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhotoSource } from '@/hooks/usePhotoSource';

interface PrivateImageProps {
  photo: string;
  /** Without one the photo is decorative. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  className?: string;
  /** Drawn when the photo cannot be loaded. */
  fallback?: ReactNode;
}

export const PrivateImage = ({
  photo,
  label = '',
  contentFit = 'cover',
  className = 'h-full w-full',
  fallback,
}: PrivateImageProps) => {
  const { source, failed, onError } = usePhotoSource(photo);

  return (
    <View className={`layered items-center justify-center overflow-hidden ${className}`}>
      {failed && fallback}
      {!failed && source && (
        <Image
          key={photo}
          source={source}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={contentFit}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};
