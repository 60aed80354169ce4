import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui';

import { DomainFigure, type DomainFigureProps } from './DomainFigure';

interface DomainRowProps extends DomainFigureProps {
  /** What it opens to. */
  children: ReactNode;
}

export const DomainRow = ({ children, ...figure }: DomainRowProps) => {
  const [open, setOpen] = useState(false);

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-12 flex-row items-center gap-2.5 py-2.5 active:opacity-60"
      >
        <View className="flex-1">
          <DomainFigure {...figure} />
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
      </Pressable>
      {open && <View className="gap-3.5 pb-3.5">{children}</View>}
    </View>
  );
};
