import { memo } from 'react';

import { IconButton } from '@/components/ui';

interface PhotosButtonProps {
  subject: string;
  open: boolean;
  onToggle: (open: boolean) => void;
}

/** Shows or hides the ways to add a photo to an item. */
export const PhotosButton = memo(({ subject, open, onToggle }: PhotosButtonProps) => (
  <IconButton
    icon={open ? 'camera' : 'camera-outline'}
    label={`Photos: ${subject}`}
    color={open ? 'action' : 'muted'}
    onPress={() => onToggle(!open)}
  />
));
PhotosButton.displayName = 'PhotosButton';
