import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import { FormField, ListRow, RowGroup, SelectField } from '@/components/ui';
import { AGE_BAND_LABELS, choicesOf } from '@/config/labels';
import type { FormKind } from '@sprout/core';

import { type Details, WORDING_TITLES } from './details';
import { TemplateFields } from './TemplateFields';

interface DetailsFieldsProps {
  kind: FormKind;
  form: UseFormReturn<Details, unknown, Details>;
  /** Absent for a new one. */
  storedId: string | undefined;
  onEditWording: () => void;
}

const BANDS = choicesOf({ any: 'Any age', ...AGE_BAND_LABELS });

export const DetailsFields = ({ kind, form, storedId, onEditWording }: DetailsFieldsProps) => {
  const { control } = form;
  const [description, levels] = useWatch({ control, name: ['description', 'levels'] });
  const isFramework = kind === 'framework';
  const summary = isFramework
    ? levels.map((level, index) => `${index + 1}\u00a0${level}`).join(' · ')
    : description || 'Say what it is for and how to score it';

  return (
    <>
      <FormField control={control} name="name" label="Name" />
      {!isFramework && <TemplateFields {...{ form, storedId }} />}
      {isFramework && (
        <Controller
          control={control}
          name="ageBand"
          render={({ field }) => (
            <SelectField
              label="Age band"
              hint={
                field.value
                  ? undefined
                  : 'Where a class’s age band has a framework, this one is an extra that no child is owed.'
              }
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
