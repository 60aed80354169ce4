import { Text } from '@/components/ui';
import { frameworkNote, type TrendColumn } from '@sprout/core';

interface FrameworkNoteProps {
  terms: readonly TrendColumn[];
}

export const FrameworkNote = ({ terms }: FrameworkNoteProps) => {
  const note = frameworkNote(terms);
  return note ? <Text variant="caption">{note}</Text> : null;
};
