import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

interface IndicatorTagsProps {
  texts: readonly string[];
}

export const IndicatorTags = ({ texts }: IndicatorTagsProps) =>
  texts.length > 0 && (
    <View className="items-start gap-1.5">
      {texts.map((text, index) => (
        <View
          key={index}
          className="max-w-full flex-row items-center gap-1.5 rounded-lg bg-action-tint px-2 py-1"
        >
          <Icon name="link-outline" size={14} color="action" />
          <Text variant="caption" color="action" className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
