import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { Button, FormField } from '@/components/ui';
import { useLatestDefaults } from '@/hooks/useLatestDefaults';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { checkAccount } from '@/services/account';
import { type Kindergarten, nameField } from '@sprout/core';

// The server judges the zone, since a phone knows only its own system's.
const detailsInput = z.object({ name: nameField, timeZone: nameField });

const fieldsOf = ({ name, timeZone }: Kindergarten) => ({ name, timeZone });

interface KindergartenSheetProps {
  kindergarten: Kindergarten;
  onClose: () => void;
}

export const KindergartenSheet = ({ kindergarten, onClose }: KindergartenSheetProps) => {
  const state = useSubmitForm(detailsInput, fieldsOf(kindergarten));
  const editor = useRecordEditor({
    update: 'updateKindergarten',
    opened: useLatestDefaults(state, kindergarten, fieldsOf(kindergarten)),
    fieldsOf,
    names: { name: 'Name', timeZone: 'Time zone' },
  });
  const { control, form } = state;
  const typedZone = useWatch({ control, name: 'timeZone' });
  const { timeZone: ownZone } = Intl.DateTimeFormat().resolvedOptions();

  const save = () =>
    state.submit(editor.save, () => {
      checkAccount();
      onClose();
    });

  return (
    <FormSheet title="Kindergarten" state={state} onSave={save} onClose={onClose}>
      <FormField control={control} name="name" label="Kindergarten name" autoCapitalize="words" />
      <FormField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Such as Europe/London. It decides when a day ends, and so when things fall due."
        autoCapitalize="none"
        autoCorrect={false}
      />
      {typedZone !== ownZone && (
        <Button
          title={`Use this device’s: ${ownZone}`}
          variant="plain"
          compact
          onPress={() =>
            form.setValue('timeZone', ownZone, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </FormSheet>
  );
};
