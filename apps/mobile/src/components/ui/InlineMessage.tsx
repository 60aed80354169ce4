import type { ReactNode } from 'react';
import { View } from 'react-native';

import { textBasis } from '@/config/text-room';
import { type Tone, TONES } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useSpoken } from './useSpoken';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  action: 'information-circle',
  low: 'alert-circle',
  mid: 'warning',
  high: 'checkmark-circle',
};

interface InlineMessageProps {
  /** With no text, nothing is drawn. */
  text: string | null | undefined;
  tone?: Tone;
  icon?: IconName;
  /** A compact plain button. */
  action?: ReactNode;
}

export const InlineMessage = ({
  text,
  tone = 'low',
  icon = ICONS[tone],
  action,
}: InlineMessageProps) => {
  useSpoken(tone === 'low' && text);
  return text ? (
    <View
      role={tone === 'low' ? 'alert' : 'status'}
      className={`flex-row items-center gap-2 rounded-lg px-2.5 ${TONES[tone].tint}`}
    >
      <Icon name={icon} size={17} color={TONES[tone].ink} />
      <View className="min-w-0 flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <Text
          variant="caption"
          color={TONES[tone].ink}
          className="shrink grow py-2.5"
          style={textBasis(7)}
        >
          {text}
        </Text>
        {action}
      </View>
    </View>
  ) : null;
};
