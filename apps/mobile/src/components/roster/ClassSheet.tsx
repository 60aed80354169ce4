import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { FormSheet } from '@/components/common';
import { FormField, ListRow, RowGroup, Segmented } from '@/components/ui';
import { AGE_BAND_LABELS, choicesOf } from '@/config/labels';
import { useApiWrite } from '@/hooks/useApiWrite';
import { isNameInUse, useClasses } from '@/hooks/useClasses';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { confirm } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { announce } from '@/utils/announce';
import { badField, nameKey, operations, type SchoolClass } from '@sprout/core';

const classInput = operations.createClass.input.pick({ name: true, ageBand: true });

interface ClassSheetProps {
  /** The class to edit; without one, a class is added. */
  schoolClass?: SchoolClass;
  onCreated?: (classId: string) => void;
  onClose: () => void;
}

export const ClassSheet = ({ schoolClass, onCreated, onClose }: ClassSheetProps) => {
  const { kindergartenId } = useMembership();
  const { query } = useClasses();
  const [opened] = useState(schoolClass);
  const update = useApiWrite('updateClass');
  const editor = useRecordEditor({
    create: 'createClass',
    update: 'updateClass',
    opened,
    fieldsOf: ({ name, ageBand }: SchoolClass) => ({ name, ageBand }),
    names: { name: 'Class name', ageBand: ['Age band', band => AGE_BAND_LABELS[band]] },
  });
  const state = useSubmitForm(classInput, {
    name: schoolClass?.name ?? '',
    ageBand: schoolClass?.ageBand ?? 'middle',
  });
  // A name that was sent from here may be in the list as this class's own.
  const [ownNames] = useState(() => new Set([nameKey(schoolClass?.name ?? '')]));

  const save = () =>
    state.submit(async values => {
      const { name } = values;
      if (!ownNames.has(nameKey(name)) && isNameInUse(query.data, name))
        throw badField('name', 'Another class has this name');
      ownNames.add(nameKey(name));
      const outcome = await editor.save(values, { kindergartenId });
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
