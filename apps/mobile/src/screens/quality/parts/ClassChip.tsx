import { usePlaces } from '@/components/quality/usePlaces';
import { SelectChip } from '@/components/ui';
import { namedChoices } from '@/config/labels';

interface ClassChipProps {
  /** Undefined for all classes. */
  classId: string | undefined;
  onChange: (classId: string | undefined) => void;
}

/** Narrows a list to one class or area. Somebody with a single one sees nothing. */
export const ClassChip = ({ classId, onChange }: ClassChipProps) => {
  const { all } = usePlaces();
  if (all.length < 2) return null;

  return (
    <SelectChip
      label="Class"
      options={[
        {
          value: '',
          label: all.some(place => place.isArea) ? 'All classes and areas' : 'All classes',
        },
        ...namedChoices(all),
      ]}
      value={classId ?? ''}
      selected={classId !== undefined}
      onChange={value => onChange(value || undefined)}
    />
  );
};
