import { FormField } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';

import { type Details, detailsSchema } from './details';
import { PartSheet } from './PartSheet';

type Wording = Pick<Details, 'description' | 'levels'>;

interface WordingSheetProps {
  title: string;
  wording: Wording;
  withLevels: boolean;
  onDone: (wording: Wording) => void;
  onClose: () => void;
}

const schema = detailsSchema.pick({ description: true, levels: true });

export const WordingSheet = ({
  title,
  wording,
  withLevels,
  onDone,
  onClose,
}: WordingSheetProps) => {
  const { form, control, dirty } = useSubmitForm(schema, wording);
  const finish = form.handleSubmit(values => {
    onDone(values);
    onClose();
  });

  return (
    <PartSheet {...{ title, dirty, onClose }} onDone={finish}>
      {withLevels &&
        wording.levels.map((_, index) => (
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
