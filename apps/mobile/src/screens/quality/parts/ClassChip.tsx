import { SelectChip } from '@/components/ui';
import { namedChoices } from '@/config/labels';
import { useClasses } from '@/hooks/useClasses';

interface ClassChipProps {
  /** Undefined for all classes. */
  classId: string | undefined;
  onChange: (classId: string | undefined) => void;
  label?: string;
}

/** Narrows a list to one class. Somebody with a single class sees nothing. */
export const ClassChip = ({ classId, onChange, label = 'Class' }: ClassChipProps) => {
  const { all } = useClasses();
  if (all.length < 2) return null;

  return (
    <SelectChip
      label={label}
      options={[{ value: '', label: 'All classes' }, ...namedChoices(all)]}
      value={classId ?? ''}
      selected={classId !== undefined}
      onChange={value => onChange(value || undefined)}
    />
  );
};
