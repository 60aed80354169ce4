import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { SelectField } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import { confirm } from '@/store/overlays';
import { type Child, childLabels } from '@sprout/core';

interface ChildChoiceProps {
  child: Child;
  hasPages: boolean;
  onChange: (child: Child) => void;
}

export const ChildChoice = ({ child, hasPages, onChange }: ChildChoiceProps) => {
  const classmates = useWholeList('listChildren', { classId: child.classId }).data ?? [];
  const listed = classmates.some(({ id }) => id === child.id) ? classmates : [child, ...classmates];
  const labelOf = childLabels(listed);

  const choose = async (childId: string) => {
    const chosen = listed.find(({ id }) => id === childId);
    if (!chosen || childId === child.id) return;
    const sure =
      !hasPages ||
      (await confirm({
        title: `Make this book for ${labelOf(chosen)}?`,
        message: `The pages that you ticked for ${labelOf(child)} are cleared.`,
        confirmLabel: 'Change child',
      }));
    if (sure) onChange(chosen);
  };

  return (
    <SelectField
      label="Child"
      options={listed.map(each => ({
        value: each.id,
        label: labelOf(each),
        leading: <ChildAvatar child={each} />,
      }))}
      value={child.id}
      onChange={choose}
    />
  );
};
