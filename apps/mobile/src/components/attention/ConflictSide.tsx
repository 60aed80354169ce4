import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { textBasis } from '@/config/text-room';

interface ConflictSideProps {
  heading: string;
  value: string;
  choice: string;
  /** The line, which the button's spoken name includes. */
  about: string;
  onChoose: () => void;
}

export const ConflictSide = ({ heading, value, choice, about, onChoose }: ConflictSideProps) => (
  <View className="grow gap-1 rounded-xl bg-page p-2.5" style={textBasis(8)}>
    <Text variant="overline">{heading}</Text>
    <Text selectable variant="strong" className="grow pb-1">
      {value}
    </Text>
    <Button
      compact
      variant="secondary"
      title={choice}
      label={`${choice}: ${about}`}
      onPress={onChoose}
    />
  </View>
);
