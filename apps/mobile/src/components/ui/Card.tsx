import { View, type ViewProps } from 'react-native';

import { usePalette } from '@/config/theme';

import { Text } from './Text';

export interface CardProps extends Omit<ViewProps, 'style'> {
  title?: string;
  /** Leaves out the padding, the gap between children and the corners, for the caller to set. */
  bare?: boolean;
}

export const Card = ({ title, bare = false, className = '', children, ...rest }: CardProps) => (
  <View
    className={`bg-card ${bare ? '' : 'gap-2.5 rounded-xl p-3.5'} ${className}`}
    style={{ boxShadow: `0 2px 6px ${usePalette().shadow}` }}
    {...rest}
  >
    {!!title && (
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
    )}
    {children}
  </View>
);
