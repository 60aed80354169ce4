import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';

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

  return (
    <View className="min-h-14 flex-row items-center gap-1 pt-3">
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
      <View className={large && !subtitle ? 'max-w-full grow pr-2' : 'min-w-0 flex-1'}>
        <Text role="heading" aria-level={1} variant={large ? 'display' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {action && (
        <View className="max-w-[55%] shrink flex-row items-center justify-end">{action}</View>
      )}
    </View>
  );
};
