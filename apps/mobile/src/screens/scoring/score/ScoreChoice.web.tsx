import { memo, type PointerEvent, useRef, useState } from 'react';

import { textClasses } from '@/components/ui/Text';

import { CHOICE_TARGET, choiceLook, type ScoreChoiceProps } from './common';

/** By then a touch has become a scroll, or a quick tap has its score. */
const PRESS_LAG_MS = 150;

/** In place of `:active`, which a browser applies and paints between a quick tap and its click. */
function usePressed(): [pressed: boolean, follow: (down: boolean) => void] {
  const [pressed, setPressed] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const follow = (down: boolean): void => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setPressed(down), PRESS_LAG_MS);
  };
  return [pressed, follow];
}

/** Plain elements, since a `Pressable` renders again at each step of a tap: press, hover and focus. */
export const ScoreChoice = memo(
  ({ value, text, label, checked, tabStop, width, disabled, onChoose }: ScoreChoiceProps) => {
    const [pressed, follow] = usePressed();
    const { box, ink } = choiceLook(checked, disabled, pressed);

    const press = (event: PointerEvent): void => {
      // A browser follows a finger's tap with a mouse's events. This leaves only the click.
      if (event.pointerType === 'touch') event.preventDefault();
      follow(true);
    };
    const release = (): void => follow(false);

    return (
      <div
        role="radio"
        aria-label={label}
        aria-checked={checked}
        aria-disabled={disabled}
        tabIndex={tabStop ? 0 : -1}
        onPointerDown={press}
        onPointerUp={release}
        onPointerLeave={release}
        onClick={disabled ? undefined : () => onChoose(value)}
        className={`select-none ${CHOICE_TARGET} ${disabled ? '' : 'cursor-pointer'}`}
        style={{ width }}
      >
        <div className={`flex ${box} ${textClasses('strong', ink)}`}>{text}</div>
      </div>
    );
  }
);
ScoreChoice.displayName = 'ScoreChoice';
