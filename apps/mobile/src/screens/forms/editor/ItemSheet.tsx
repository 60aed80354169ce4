import { Controller } from 'react-hook-form';

import { capitalised } from '@/components/forms/kinds';
import { Button, FormField, SelectField } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { confirm } from '@/store/overlays';
import { newId } from '@/utils/ids';
import {
  FORM_COLUMNS,
  FORM_WORDS,
  type FormGroup,
  type FormItem,
  type FormKind,
  itemCountOf,
  LIMITS,
} from '@sprout/core';

import { fieldsOfItem, itemFieldsSchema, itemOfFields } from './itemFields';
import { dropItem, putItem } from './outline';
import { PartSheet } from './PartSheet';
import { ScoringFields } from './ScoringFields';

interface ItemSheetProps {
  kind: FormKind;
  groups: FormGroup[];
  groupId: string;
  /** Absent for a new one. */
  item?: FormItem;
  onChange: (groups: FormGroup[]) => void;
  onClose: () => void;
}

export const ItemSheet = ({ kind, groups, groupId, item, onChange, onClose }: ItemSheetProps) => {
  const words = FORM_WORDS[kind];
  const model = item ?? groups.find(group => group.id === groupId)?.items.at(-1);
  const { form, control, dirty } = useSubmitForm(
    itemFieldsSchema,
    fieldsOfItem(groupId, item, model)
  );

  const keep = (then: (kept: FormItem) => void) =>
    form.handleSubmit(fields => {
      const kept = itemOfFields(kind, item?.id ?? newId(), fields);
      if (dirty) onChange(putItem(groups, fields.groupId, kept));
      then(kept);
    });
  const startNext = (last: FormItem) => {
    form.reset(fieldsOfItem(form.getValues('groupId'), undefined, last), { keepFieldsRef: true });
    form.setFocus('text');
  };
  const remove = async ({ id }: FormItem) => {
    const sure = await confirm({
      title: `Remove this ${words.item}?`,
      message: 'Existing records keep it.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (!sure) return;
    onChange(dropItem(groups, id));
    onClose();
  };

  const other = item ? (
    <Button title="Remove" variant="danger" onPress={() => void remove(item)} />
  ) : (
    itemCountOf(groups) + 1 < LIMITS.formItems && (
      <Button title="Add another" variant="secondary" onPress={keep(startNext)} />
    )
  );

  return (
    <PartSheet
      title={`${item ? 'Edit' : 'New'} ${words.item}`}
      {...{ dirty, other, onClose }}
      onDone={dirty ? keep(onClose) : onClose}
    >
      <FormField
        control={control}
        name="text"
        label={capitalised(words.item)}
        hint="One thing that can be seen or heard."
        autoFocus={!item}
        multiline
      />
      <FormField
        control={control}
        name="guidance"
        label="Guidance (optional)"
        hint="What to look for. It is shown while scoring."
        multiline
      />
      <ScoringFields {...{ kind, control }} />
      <FormField
        control={control}
        name="subgroup"
        label={`${FORM_COLUMNS[kind].subgroup} (optional)`}
        hint={`A heading between the ${words.group} and this ${words.item}.`}
      />
      {groups.length > 1 && (
        <Controller
          control={control}
          name="groupId"
          render={({ field: { value, onChange: choose } }) => (
            <SelectField
              label={capitalised(words.group)}
              options={groups.map(group => ({ value: group.id, label: group.name }))}
              value={value}
              onChange={choose}
            />
          )}
        />
      )}
    </PartSheet>
  );
};
