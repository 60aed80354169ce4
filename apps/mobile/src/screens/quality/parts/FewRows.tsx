import { type ReactElement, type ReactNode, useState } from 'react';

import { Button, RowGroup } from '@/components/ui';

interface FewRowsProps<Item> {
  items: readonly Item[];
  /** Must give its row a key. */
  row: (item: Item) => ReactElement;
  first?: number;
  /** Rows that are always shown, under the others. */
  after?: ReactNode;
}

const STEP = 30;

/** A card with the first few rows of a list that may be long. */
export const FewRows = <Item,>({ items, row, first = 5, after }: FewRowsProps<Item>) => {
  const [most, setMost] = useState(first);
  // A button in place of a single row would save no room.
  const shown = items.length > most + 1 ? items.slice(0, most) : items;
  const hidden = items.length - shown.length;

  return (
    <RowGroup>
      {shown.map(row)}
      {hidden > 0 && (
        <Button
          title={`Show ${hidden > STEP + 1 ? STEP : hidden} more`}
          variant="plain"
          onPress={() => setMost(most + STEP)}
        />
      )}
      {after}
    </RowGroup>
  );
};
