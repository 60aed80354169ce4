import type { UseFormReturn } from 'react-hook-form';

import { FormField } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { FormKind } from '@sprout/core';

import { type Details, detailsSchema, WORDING_TITLES } from './details';
import { PartSheet } from './PartSheet';

interface WordingSheetProps {
  kind: FormKind;
  details: UseFormReturn<Details, unknown, Details>;
  onClose: () => void;
}

const schema = detailsSchema.pick({ description: true, levels: true });

export const WordingSheet = ({ kind, details, onClose }: WordingSheetProps) => {
  const { description, levels } = details.getValues();
  const { form, control, dirty } = useSubmitForm(schema, { description, levels });
  const finish = form.handleSubmit(typed => {
    details.setValue('description', typed.description, { shouldDirty: true });
    details.setValue('levels', typed.levels, { shouldDirty: true });
    onClose();
  });

  return (
    <PartSheet title={WORDING_TITLES[kind]} {...{ dirty, onClose }} onDone={finish}>
      {kind === 'framework' &&
        levels.map((_, index) => (
          <FormField
            key={index}
            control={control}
            name={`levels.${index}`}
            label={`What ${index + 1} means`}
          />
        ))}
      <FormField control={control} name="description" label="Description (optional)" multiline />
    </PartSheet>
  );
};
