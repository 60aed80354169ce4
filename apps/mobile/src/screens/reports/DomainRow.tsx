import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { RowText } from '@/components/ui/RowText';
import { formatFigure } from '@sprout/core';

import { ChangeBadge } from './ChangeBadge';

interface DomainRowProps {
  name: string;
  subtitle?: string;
  avg: number | null;
  change: number | null;
  /** What it opens to. */
  children: ReactNode;
}

export const DomainRow = ({ name, subtitle, avg, change, children }: DomainRowProps) => {
  const [open, setOpen] = useState(false);

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-12 flex-row items-center gap-2.5 py-2.5 active:opacity-60"
      >
        <RowText title={name} subtitle={subtitle} color="ink" />
        <ChangeBadge change={change} />
        <Text variant="title" className="min-w-8 text-right">
          {formatFigure(avg)}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
      </Pressable>
      {open && <View className="gap-3.5 pb-3.5">{children}</View>}
    </View>
  );
};
