import type { Step } from '@/utils/order';

import { IconButton } from './IconButton';

interface MoveButtonsProps {
  name: string;
  first: boolean;
  last: boolean;
  onMove: (step: Step) => void;
}

export const MoveButtons = ({ name, first, last, onMove }: MoveButtonsProps) => (
  <>
    <IconButton
      icon="arrow-up"
      label={`Move up: ${name}`}
      disabled={first}
      onPress={() => onMove(-1)}
    />
    <IconButton
      icon="arrow-down"
      label={`Move down: ${name}`}
      disabled={last}
      onPress={() => onMove(1)}
    />
  </>
);
