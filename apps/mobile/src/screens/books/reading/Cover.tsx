import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

export interface CoverProps {
  childName: string;
  title: string;
  message: string;
}

export const Cover = ({ childName, title, message }: CoverProps) => (
  <View className="items-center gap-2 rounded-xl bg-action-tint px-6 py-10">
    <Icon name="leaf" size={32} color="action" />
    <Text variant="overline" color="action" className="max-w-full text-center">
      {childName}
    </Text>
    <Text role="heading" aria-level={2} variant="display" className="max-w-full text-center">
      {title}
    </Text>
    {!!message.trim() && (
      <Text selectable className="mt-2 max-w-full text-center">
        {message.trim()}
      </Text>
    )}
  </View>
);
