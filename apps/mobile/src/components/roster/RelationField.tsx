import { type Control, type FieldPath, useController } from 'react-hook-form';

import { Chip, ChipRow, FormField } from '@/components/ui';

const USUAL = ['Mother', 'Father', 'Grandparent'];

interface RelationFieldProps<Values extends { relation: string }, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
}

/** What a guardian is to a child: one tap for the usual ones, or any words. */
export const RelationField = <Values extends { relation: string }, Output>({
  control,
  label,
}: RelationFieldProps<Values, Output>) => {
  const name = 'relation' as FieldPath<Values>;
  const { field } = useController({ control, name });

  return (
    <>
      <FormField {...{ control, name, label }} placeholder="Type it, or choose below" />
      <ChipRow>
        {USUAL.map(relation => (
          <Chip
            key={relation}
            title={relation}
            selected={field.value === relation}
            onPress={() => field.onChange(relation)}
          />
        ))}
      </ChipRow>
    </>
  );
};
