import { SelectChip } from '@/components/ui';

import { useAssignees } from './useAssignees';

interface OwnerChipProps {
  /** Empty for the items that are left to a place's teachers; undefined for everybody's. */
  ownerId: string | undefined;
  onChange: (ownerId: string | undefined) => void;
}

const ANYBODY = 'anybody';

export const OwnerChip = ({ ownerId, onChange }: OwnerChipProps) => (
  <SelectChip
    label="Owner"
    options={[{ value: ANYBODY, label: 'Any owner' }, ...useAssignees([])]}
    value={ownerId ?? ANYBODY}
    selected={ownerId !== undefined}
    onChange={value => onChange(value === ANYBODY ? undefined : value)}
  />
);
