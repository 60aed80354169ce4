import { z } from 'zod';

import { Button, FormField } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { confirm } from '@/store/overlays';
import { newId } from '@/utils/ids';
import { countOf } from '@/utils/wording';
import { FORM_WORDS, type FormGroup, type FormKind, formRules, nameKey } from '@sprout/core';

import { dropGroup, putGroup } from './outline';
import { PartSheet } from './PartSheet';

interface GroupSheetProps {
  kind: FormKind;
  groups: FormGroup[];
  /** Absent for a new one. */
  group?: FormGroup;
  onChange: (groups: FormGroup[]) => void;
  onClose: () => void;
}

export const GroupSheet = ({ kind, groups, group, onChange, onClose }: GroupSheetProps) => {
  const words = FORM_WORDS[kind];
  const isFree = (name: string) =>
    groups.every(other => other.id === group?.id || nameKey(other.name) !== nameKey(name));
  const { form, control, dirty } = useSubmitForm(
    z.object({ name: formRules.name.refine(isFree, `Another ${words.group} has this name`) }),
    { name: group?.name ?? '' }
  );

  const finish = form.handleSubmit(({ name }) => {
    if (dirty) onChange(putGroup(groups, { id: newId(), items: [], ...group, name }));
    onClose();
  });
  const remove = async ({ id, name, items }: FormGroup) => {
    const question = {
      title: `Remove “${name}”?`,
      message: `This removes its ${countOf(items.length, words.item)} too. Existing records keep them.`,
      confirmLabel: 'Remove',
      danger: true,
    };
    if (items.length > 0 && !(await confirm(question))) return;
    onChange(dropGroup(groups, id));
    onClose();
  };

  return (
    <PartSheet
      title={`${group ? 'Edit' : 'New'} ${words.group}`}
      {...{ dirty, onClose }}
      onDone={finish}
      other={group && <Button title="Remove" variant="danger" onPress={() => void remove(group)} />}
    >
      <FormField
        control={control}
        name="name"
        label={`Name of the ${words.group}`}
        hint="One or two words read best in charts."
        autoFocus={!group}
        returnKeyType="done"
        onSubmitEditing={() => void finish()}
      />
    </PartSheet>
  );
};
