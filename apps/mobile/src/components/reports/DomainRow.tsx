import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Disclosure } from '@/components/ui';

import { DomainFigure, type DomainFigureProps } from './DomainFigure';

interface DomainRowProps extends DomainFigureProps {
  /** What it opens to. */
  children: ReactNode;
}

export const DomainRow = ({ children, ...figure }: DomainRowProps) => (
  <Disclosure summary={<DomainFigure {...figure} />} className="py-3">
    <View className="gap-3.5 pb-3.5">{children}</View>
  </Disclosure>
);
