import { PixelRatio, Platform, type ViewStyle } from 'react-native';

/**
 * A flex basis that grows with the reader's text size, so that a row wraps before its words break.
 * A class would not do: on a phone a rem is fixed, and only the letters grow.
 */
export const textBasis = (rems: number): Pick<ViewStyle, 'flexBasis'> => ({
  flexBasis:
    Platform.OS === 'web'
      ? (`${rems}rem` as ViewStyle['flexBasis'])
      : rems * 16 * PixelRatio.getFontScale(),
});
