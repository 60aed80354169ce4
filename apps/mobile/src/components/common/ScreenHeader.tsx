import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { textBasis } from '@/config/text-room';

export interface ScreenHeaderProps {
  /** Before the title, such as a child's photo. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** At the right: icon buttons, a compact plain button or a status. */
  action?: ReactNode;
  large: boolean;
}

export const ScreenHeader = ({ leading, title, subtitle, action, large }: ScreenHeaderProps) => {
  const navigation = useNavigation();
  // Where the title has too little room, the action goes under it. A tab's one word is kept whole.
  const whole = large && !subtitle;

  return (
    <View className="min-h-14 flex-row flex-wrap items-center gap-1 pt-3">
      {!large && navigation.canGoBack() && (
        <IconButton
          icon="chevron-back"
          label="Back"
          color="ink"
          size={24}
          className="-ml-3"
          onPress={navigation.goBack}
        />
      )}
      {leading && <View className="mr-1.5">{leading}</View>}
      <View
        className={whole ? 'max-w-full grow pr-2' : 'min-w-0 shrink grow'}
        style={!whole && textBasis(6)}
      >
        <Text role="heading" aria-level={1} variant={large ? 'display' : 'title'}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </View>
      {action && (
        <View className="ml-auto max-w-[55%] shrink flex-row items-center justify-end">
          {action}
        </View>
      )}
    </View>
  );
};
