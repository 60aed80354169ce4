import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Text } from '@/components/ui';

import type { MessageContent } from './useOutbox';

const LOOKS = {
  theirs: { side: 'items-start', box: 'rounded-bl-md bg-card', ink: 'ink' },
  mine: { side: 'items-end', box: 'rounded-br-md bg-action', ink: 'on-action' },
  failed: { side: 'items-end', box: 'rounded-br-md bg-low-tint', ink: 'ink' },
} as const;

interface BubbleProps {
  content: MessageContent;
  look: keyof typeof LOOKS;
  caption: string;
  /** Icon buttons, beside the bubble. */
  children?: ReactNode;
}

export const Bubble = ({ content: { text, photoUrl }, look, caption, children }: BubbleProps) => {
  const { side, box, ink } = LOOKS[look];
  const failed = look === 'failed';

  return (
    <View className={`gap-1 py-1 ${side}`}>
      <View className={`flex-row items-center ${children ? 'max-w-full' : 'max-w-[85%]'}`}>
        {children}
        <View className={`min-w-0 shrink gap-2 rounded-2xl px-3.5 py-2.5 ${box}`}>
          {!!photoUrl && <PhotoStrip photos={[photoUrl]} />}
          {!!text && (
            <Text selectable color={ink}>
              {text}
            </Text>
          )}
        </View>
      </View>
      <Text
        role={failed ? 'alert' : undefined}
        variant="caption"
        color={failed ? 'low' : 'muted'}
        className="px-1"
      >
        {caption}
      </Text>
    </View>
  );
};
