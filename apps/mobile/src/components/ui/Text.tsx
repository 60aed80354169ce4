import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  hero: 'font-bold text-hero',
  display: 'font-bold text-display',
  figure: 'font-bold text-figure',
  title: 'font-semibold text-title',
  strong: 'font-semibold text-body',
  body: 'font-normal text-body',
  label: 'font-semibold text-small',
  caption: 'font-normal text-small',
  tiny: 'font-semibold text-tiny',
  /** Under a chart, whose drawing does not grow with a browser's text size. */
  axis: 'font-normal text-[11px] leading-[14px] tracking-tight',
  overline: 'font-semibold text-tiny uppercase tracking-wider',
};

const COLORS = {
  ink: 'text-ink',
  muted: 'text-muted',
  action: 'text-action',
  'on-action': 'text-on-action',
  page: 'text-page',
  low: 'text-low',
  mid: 'text-mid',
  high: 'text-high',
};

export type TextColor = keyof typeof COLORS;

export const textClasses = (variant: keyof typeof VARIANTS, color: TextColor): string =>
  `${VARIANTS[variant]} ${COLORS[color]}`;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Captions and overlines are muted unless told otherwise. */
  color?: TextColor;
}

export const Text = ({
  variant = 'body',
  color = variant === 'caption' || variant === 'overline' ? 'muted' : 'ink',
  className = '',
  ...rest
}: TextProps) => <NativeText className={`${textClasses(variant, color)} ${className}`} {...rest} />;
