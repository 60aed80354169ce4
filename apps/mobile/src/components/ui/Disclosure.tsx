import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface DisclosureProps {
  /** Text is drawn as a link; anything else fills the row. */
  summary: ReactNode;
  /** For the row that is pressed. */
  className?: string;
  children: ReactNode;
}

/** A row that unfolds to its children. */
export const Disclosure = ({ summary, className = '', children }: DisclosureProps) => {
  const [open, setOpen] = useState(false);
  const isLink = typeof summary === 'string';

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className={`min-h-11 flex-row items-center active:opacity-60 ${isLink ? 'gap-1' : 'gap-2.5'} ${className}`}
      >
        {isLink ? (
          <Text variant="label" color="action" className="shrink">
            {summary}
          </Text>
        ) : (
          <View className="flex-1">{summary}</View>
        )}
        <Icon
          name={open ? 'chevron-up' : 'chevron-down'}
          size={isLink ? 14 : 18}
          color={isLink ? 'action' : 'muted'}
        />
      </Pressable>
      {open && children}
    </View>
  );
};
