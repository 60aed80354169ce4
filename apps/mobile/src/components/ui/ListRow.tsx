import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { textBasis } from '@/config/text-room';

import { Avatar } from './Avatar';
import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleLines?: number;
  /** Drawn in a tinted circle. */
  icon?: IconName;
  leading?: ReactNode;
  /** Part of the row, such as a badge or a figure. */
  trailing?: ReactNode;
  /** Buttons of their own beside the row; they take the chevron's place. */
  actions?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
}

const LAYOUT = 'min-h-14 shrink grow flex-row items-center gap-2.5 py-2.5';

export const ListRow = ({
  title,
  subtitle,
  subtitleLines,
  icon,
  leading,
  trailing,
  actions,
  danger = false,
  onPress,
}: ListRowProps) => {
  const content = (
    <>
      {icon ? <Avatar icon={icon} tone={danger ? 'low' : 'action'} /> : leading}
      {/* With large text, what trails drops under the title instead of squeezing it. */}
      <View className="min-w-0 flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <RowText {...{ title, subtitle, subtitleLines }} color={danger ? 'low' : 'ink'} />
        {trailing}
      </View>
    </>
  );

  return (
    <View className="flex-row flex-wrap items-center justify-end">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${LAYOUT} active:opacity-60`}
          style={textBasis(7)}
        >
          {content}
          {!actions && !danger && <Icon name="chevron-forward" size={18} />}
        </Pressable>
      ) : (
        <View className={LAYOUT} style={textBasis(7)}>
          {content}
        </View>
      )}
      {actions && <View className="-mr-2 flex-row items-center">{actions}</View>}
    </View>
  );
};
