import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { capitalised } from '@/components/forms/kinds';
import { Button, FormField, SelectField } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { confirm } from '@/store/overlays';
import { newId } from '@/utils/ids';
import {
  FORM_WORDS,
  type FormGroup,
  type FormItem,
  type FormKind,
  formRules,
  itemCountOf,
  LIMITS,
} from '@sprout/core';

import { dropItem, putItem } from './outline';
import { PartSheet } from './PartSheet';

interface ItemSheetProps {
  kind: FormKind;
  groups: FormGroup[];
  groupId: string;
  /** Absent for a new one. */
  item?: FormItem;
  onChange: (groups: FormGroup[]) => void;
  onClose: () => void;
}

const USUAL_MAX_SCORE = 5;

const schema = z.object({
  groupId: z.string(),
  text: formRules.text,
  guidance: formRules.guidance.trim(),
  maxScore: z
    .string()
    .transform(typed => Number(typed.normalize('NFKC')))
    .pipe(formRules.maxScore),
});

export const ItemSheet = ({ kind, groups, groupId, item, onChange, onClose }: ItemSheetProps) => {
  const words = FORM_WORDS[kind];
  const model = item ?? groups.find(group => group.id === groupId)?.items.at(-1);
  const { form, control, dirty } = useSubmitForm(schema, {
    groupId,
    text: item?.text ?? '',
    guidance: item?.guidance ?? '',
    maxScore: String(model?.maxScore ?? USUAL_MAX_SCORE),
  });

  const keep = (then: () => void) =>
    form.handleSubmit(({ text, guidance, maxScore, groupId: target }) => {
      const kept = {
        id: item?.id ?? newId(),
        text,
        ...(guidance && { guidance }),
        ...(kind === 'template' && { maxScore }),
      };
      if (dirty) onChange(putItem(groups, target, kept));
      then();
    });
  const startNext = () => {
    form.reset({ ...form.getValues(), text: '', guidance: '' }, { keepFieldsRef: true });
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
      {kind === 'template' && (
        <FormField
          control={control}
          name="maxScore"
          label="Maximum score"
          hint="Up to 10 is scored with one tap."
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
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
