import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import { TEMPLATE_KIND_LABELS } from '@/components/forms/kinds';
import { FormField, ListRow, RowGroup, Segmented, SelectField } from '@/components/ui';
import { AGE_BAND_LABELS, choicesOf } from '@/config/labels';
import type { FormKind } from '@sprout/core';

import { type Details, WORDING_TITLES } from './details';

interface DetailsFieldsProps {
  kind: FormKind;
  form: UseFormReturn<Details, unknown, Details>;
  isNew: boolean;
  onEditWording: () => void;
}

const KINDS = choicesOf(TEMPLATE_KIND_LABELS);
const BANDS = choicesOf({ any: 'Any age', ...AGE_BAND_LABELS });

export const DetailsFields = ({ kind, form, isNew, onEditWording }: DetailsFieldsProps) => {
  const { control } = form;
  const [description, levels] = useWatch({ control, name: ['description', 'levels'] });
  const isFramework = kind === 'framework';
  const summary = isFramework
    ? levels.map((level, index) => `${index + 1}\u00a0${level}`).join(' · ')
    : description || 'Say what it is for and how to score it';

  return (
    <>
      <FormField control={control} name="name" label="Name" />
      {!isFramework && isNew && (
        <Controller
          control={control}
          name="kind"
          render={({ field: { value, onChange } }) => (
            <Segmented label="Kind" options={KINDS} {...{ value, onChange }} />
          )}
        />
      )}
      {isFramework && (
        <Controller
          control={control}
          name="ageBand"
          render={({ field }) => (
            <SelectField
              label="Age band"
              options={BANDS}
              value={field.value ?? 'any'}
              onChange={band => field.onChange(band === 'any' ? null : band)}
            />
          )}
        />
      )}
      <RowGroup>
        <ListRow
          title={WORDING_TITLES[kind]}
          subtitle={summary}
          subtitleLines={2}
          onPress={onEditWording}
        />
      </RowGroup>
    </>
  );
};
