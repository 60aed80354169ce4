import { memo } from 'react';

import { IconButton } from '@/components/ui';

interface ClearButtonProps {
  subject: string;
  onClear: (nothing: null) => void;
}

/** A button of its own, because clearing on a second tap would let a double tap lose a score. */
export const ClearButton = memo(({ subject, onClear }: ClearButtonProps) => (
  <IconButton
    icon="backspace-outline"
    label={`Clear the score: ${subject}`}
    color="muted"
    onPress={() => onClear(null)}
  />
));
ClearButton.displayName = 'ClearButton';
