import { View } from 'react-native';

import { RowGroup, Text } from '@/components/ui';

interface ImportExampleProps {
  text: string;
  /** A value under each heading. */
  row: Record<string, string>;
}

export const ImportExample = ({ text, row }: ImportExampleProps) => (
  <>
    <Text color="muted">
      {text} Other layouts are read too, and you see what was understood before anything changes.
    </Text>
    <RowGroup>
      {Object.entries(row).map(([heading, value]) => (
        <View key={heading} className="flex-row justify-between gap-3 py-2.5">
          <Text variant="strong">{heading}</Text>
          <Text color="muted" className="shrink text-right">
            {value}
          </Text>
        </View>
      ))}
    </RowGroup>
  </>
);
