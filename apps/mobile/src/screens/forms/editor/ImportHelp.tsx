import { View } from 'react-native';

import { RowGroup, Text } from '@/components/ui';
import { FORM_WORDS, type FormKind } from '@sprout/core';

interface ImportHelpProps {
  kind: FormKind;
}

const HEADINGS: Record<FormKind, string[]> = {
  framework: ['Domain', 'Indicator', 'Guidance'],
  template: ['Dimension', 'Item', 'Max score', 'Guidance'],
};

const EXAMPLES: Record<FormKind, string[]> = {
  framework: ['Health', 'Hops on one foot', 'Watch outdoors'],
  template: ['Safety', 'Exits are clear', '5', 'Walk each route'],
};

export const ImportHelp = ({ kind }: ImportHelpProps) => (
  <>
    <Text color="muted">
      Choose an XLSX or CSV file with one {FORM_WORDS[kind].item} on each row, under these headers.
      Guidance is optional. You see a preview before anything changes.
    </Text>
    <RowGroup>
      {HEADINGS[kind].map((header, column) => (
        <View key={header} className="flex-row justify-between gap-3 py-2.5">
          <Text variant="strong">{header}</Text>
          <Text color="muted" className="shrink text-right">
            {EXAMPLES[kind][column]}
          </Text>
        </View>
      ))}
    </RowGroup>
  </>
);
