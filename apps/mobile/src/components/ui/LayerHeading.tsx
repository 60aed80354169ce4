import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface LayerHeadingProps {
  title: string;
  onClose: () => void;
}

export const LayerHeading = ({ title, onClose }: LayerHeadingProps) => (
  <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
    <Text role="heading" aria-level={2} variant="title" className="flex-1">
      {title}
    </Text>
    <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
  </View>
);
