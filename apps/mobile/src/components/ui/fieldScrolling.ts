import { type LayoutChangeEvent, Platform, type ScrollView, TextInput } from 'react-native';

/** Room for the hint or the error under a field. */
const MARGIN = 32;

/** What React Native hands out for a view has these members of a DOM element. */
type Box = Pick<Element, 'getBoundingClientRect' | 'contains' | 'scrollTop'>;

function revealFocusedField({ currentTarget }: LayoutChangeEvent): void {
  const scroller = currentTarget as unknown as Box & Pick<ScrollView, 'scrollTo'>;
  const field = TextInput.State.currentlyFocusedInput() as unknown as Element | null;
  if (!field || !scroller.contains(field)) return;
  const [inner, outer] = [field.getBoundingClientRect(), scroller.getBoundingClientRect()];
  // A field that is taller than the room left keeps its top in view.
  const hidden = Math.min(inner.bottom + MARGIN - outer.bottom, inner.top - outer.top);
  if (hidden > 0) scroller.scrollTo({ y: scroller.scrollTop + hidden });
}

/**
 * Props for a scroll view or list that holds text fields. When the keyboard shrinks it, Android
 * and browsers scroll the focused field back into view by themselves, and iOS does not.
 */
export const FIELD_SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  onLayout: Platform.OS === 'ios' ? revealFocusedField : undefined,
} as const;
