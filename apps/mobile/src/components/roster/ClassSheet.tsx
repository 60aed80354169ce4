import { Controller } from 'react-hook-form';

import { FormSheet } from '@/components/common';
import { FormField, ListRow, RowGroup, Segmented } from '@/components/ui';
import { AGE_BAND_LABELS, choicesOf } from '@/config/labels';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { confirm } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { announce } from '@/utils/announce';
import { operations, type SchoolClass } from '@sprout/core';

const classInput = operations.createClass.input.pick({ name: true, ageBand: true });

interface ClassSheetProps {
  /** The class to edit; without one, a class is added. */
  schoolClass?: SchoolClass;
  onCreated?: (classId: string) => void;
  onClose: () => void;
}

export const ClassSheet = ({ schoolClass, onCreated, onClose }: ClassSheetProps) => {
  const { kindergartenId } = useMembership();
  const create = useApiWrite('createClass');
  const update = useApiWrite('updateClass');
  const state = useSubmitForm(classInput, {
    name: schoolClass?.name ?? '',
    ageBand: schoolClass?.ageBand ?? 'middle',
  });

  const save = () =>
    state.submit(async values => {
      if (schoolClass) return update.run({ ...values, id: schoolClass.id });
      const outcome = await create.run({ ...values, kindergartenId });
      if (outcome.ok) onCreated?.(outcome.data.id);
      return outcome;
    }, onClose);

  const archive = async ({ id, name }: SchoolClass) => {
    const sure = await confirm({
      title: `Archive ${name}?`,
      message:
        'It takes no new records or self-checks. Its history stays readable, and you can restore it.',
      confirmLabel: 'Archive',
    });
    if (sure && announce(await update.run({ id, archived: true }), 'Class archived')) onClose();
  };

  return (
    <FormSheet
      title={schoolClass ? 'Edit class' : 'New class'}
      state={state}
      onSave={save}
      onClose={onClose}
    >
      <FormField
        control={state.control}
        name="name"
        label="Class name"
        autoCapitalize="words"
        autoFocus={!schoolClass}
        onSubmitEditing={save}
      />
      <Controller
        control={state.control}
        name="ageBand"
        render={({ field }) => (
          <Segmented
            label="Age band"
            options={choicesOf(AGE_BAND_LABELS)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {schoolClass?.archived === false && (
        <RowGroup>
          <ListRow
            icon="archive-outline"
            title="Archive class"
            danger
            onPress={() => archive(schoolClass)}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
};
