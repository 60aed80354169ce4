import { useState } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import { type Choice, FormField, ListRow, RowGroup, Segmented, SelectField } from '@/components/ui';
import { AGE_BANDS } from '@/utils/ageBands';
import { type AgeBand, type FormKind, type TemplateKind } from '@sprout/core';

import type { Details } from './details';
import { WordingSheet } from './WordingSheet';
import { TEMPLATE_KINDS } from '../kinds';

interface DetailsFieldsProps {
  kind: FormKind;
  form: UseFormReturn<Details, unknown, Details>;
  isNew: boolean;
}

const KINDS = (Object.keys(TEMPLATE_KINDS) as TemplateKind[]).map(value => ({
  value,
  label: TEMPLATE_KINDS[value].label,
}));
const BANDS: Choice<AgeBand | 'any'>[] = [{ value: 'any', label: 'Any age' }, ...AGE_BANDS];

export const DetailsFields = ({ kind, form, isNew }: DetailsFieldsProps) => {
  const { control } = form;
  const [description, levels] = useWatch({ control, name: ['description', 'levels'] });
  const [wordingOpen, setWordingOpen] = useState(false);
  const isFramework = kind === 'framework';
  const title = isFramework ? 'Levels and description' : 'Description';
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
          title={title}
          subtitle={summary}
          subtitleLines={2}
          onPress={() => setWordingOpen(true)}
        />
      </RowGroup>
      {wordingOpen && (
        <WordingSheet
          title={title}
          wording={{ description, levels }}
          withLevels={isFramework}
          onDone={wording => {
            form.setValue('description', wording.description, { shouldDirty: true });
            form.setValue('levels', wording.levels, { shouldDirty: true });
          }}
          onClose={() => setWordingOpen(false)}
        />
      )}
    </>
  );
};
