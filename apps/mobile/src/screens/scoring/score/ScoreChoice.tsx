import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';

import { CHOICE_TARGET, choiceLook, type ScoreChoiceProps } from './common';

export const ScoreChoice = memo(
  ({ value, text, label, checked, width, disabled, onChoose }: ScoreChoiceProps) => {
    const { box, ink } = choiceLook(checked, disabled);

    return (
      <Pressable
        role="radio"
        aria-label={label}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChoose(value)}
        className={`active:opacity-60 ${CHOICE_TARGET}`}
        style={{ width }}
      >
        <View className={box}>
          <Text variant="strong" color={ink}>
            {text}
          </Text>
        </View>
      </Pressable>
    );
  }
);
ScoreChoice.displayName = 'ScoreChoice';
