import { memo, type PointerEvent } from 'react';

import { textClasses } from '@/components/ui/Text';

import { CHOICE_TARGET, choiceLook, type ScoreChoiceProps } from './common';

/** A browser follows a finger's tap with a mouse's events. This leaves only the click. */
const skipMouseEvents = (event: PointerEvent): void => {
  if (event.pointerType === 'touch') event.preventDefault();
};

/** Plain elements, since a `Pressable` renders again at each step of a tap: press, hover and focus. */
export const ScoreChoice = memo(
  ({ value, label, checked, tabStop, width, disabled, onChoose }: ScoreChoiceProps) => {
    const { box, ink } = choiceLook(checked, disabled);
    // A colour, since opacity would make a layer.
    const pressed =
      checked || disabled ? '' : 'group-active:border-action group-active:bg-action-tint';

    return (
      <div
        role="radio"
        aria-label={label}
        aria-checked={checked}
        aria-disabled={disabled}
        tabIndex={tabStop ? 0 : -1}
        onPointerDown={skipMouseEvents}
        onClick={disabled ? undefined : () => onChoose(value)}
        className={`group select-none ${CHOICE_TARGET} ${disabled ? '' : 'cursor-pointer'}`}
        style={{ width }}
      >
        <div className={`flex ${box} ${textClasses('strong', ink)} ${pressed}`}>{value}</div>
      </div>
    );
  }
);
ScoreChoice.displayName = 'ScoreChoice';
