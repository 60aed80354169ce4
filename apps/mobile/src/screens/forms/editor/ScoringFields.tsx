import { type Control, Controller } from 'react-hook-form';

import { CheckRow, FormField, RowGroup, Titled } from '@/components/ui';
import { type FormKind, LEVEL_COLUMNS } from '@sprout/core';

import type { ItemFields, TypedItem } from './itemFields';

interface ScoringFieldsProps {
  kind: FormKind;
  control: Control<TypedItem, unknown, ItemFields>;
}

/** What only an indicator has, or only a checklist's item. */
export const ScoringFields = ({ kind, control }: ScoringFieldsProps) =>
  kind === 'template' ? (
    <>
      <FormField
        control={control}
        name="maxScore"
        label="Maximum score"
        hint="With 1 it is answered No or Yes. Up to 10 is scored with one tap."
        inputMode="numeric"
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="critical"
        render={({ field: { value, onChange } }) => (
          <RowGroup>
            <CheckRow
              title="Critical"
              subtitle="When it is low, its action is due the same day and heads Home."
              checked={value}
              onChange={onChange}
            />
          </RowGroup>
        )}
      />
    </>
  ) : (
    <>
      <FormField
        control={control}
        name="atHome"
        label="Try at home (optional)"
        hint="The family reads it when this is a next step."
        multiline
      />
      <Titled title="What the child does at each level (optional)">
        {LEVEL_COLUMNS.map((level, index) => (
          <FormField
            key={level}
            control={control}
            name={`levels.${index}`}
            label={`Level ${index + 1}`}
            multiline
          />
        ))}
      </Titled>
    </>
  );
