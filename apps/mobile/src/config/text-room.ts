import { type DimensionValue, PixelRatio, Platform } from 'react-native';

/**
 * A width that grows with the reader's text size. A class would not do: on a phone a rem is fixed,
 * and only the letters grow.
 */
export const textWidth = (rems: number): DimensionValue =>
  Platform.OS === 'web' ? (`${rems}rem` as DimensionValue) : rems * 16 * PixelRatio.getFontScale();

/** Makes a row wrap before its words break. */
export const textBasis = (rems: number): { flexBasis: DimensionValue } => ({
  flexBasis: textWidth(rems),
});
