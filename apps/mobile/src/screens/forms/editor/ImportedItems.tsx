import { SomeRows } from '@/components/import/SomeRows';
import { Titled } from '@/components/ui';
import type { FormGroup } from '@sprout/core';

import { ItemRow } from './ItemRow';

interface ImportedItemsProps {
  groups: FormGroup[];
}

export const ImportedItems = ({ groups }: ImportedItemsProps) =>
  groups.map(group => (
    <Titled key={group.name} title={group.name}>
      <SomeRows items={group.items} renderRow={item => <ItemRow key={item.id} item={item} />} />
    </Titled>
  ));
