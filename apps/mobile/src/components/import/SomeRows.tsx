import { type ReactElement, useState } from 'react';

import { Button, RowGroup } from '@/components/ui';

interface SomeRowsProps<Item> {
  items: Item[];
  renderRow: (item: Item, index: number) => ReactElement;
}

const AT_FIRST = 6;
const AT_A_TIME = 50;

/** The first rows of what may be thousands. */
export const SomeRows = <Item,>({ items, renderRow }: SomeRowsProps<Item>) => {
  const [shown, setShown] = useState(AT_FIRST);

  return (
    <RowGroup>
      {items.slice(0, shown).map(renderRow)}
      {items.length > shown && (
        <Button
          title={`Show more (${items.length - shown})`}
          variant="plain"
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </RowGroup>
  );
};
