import { useMemo } from 'react';
import { z } from 'zod';

import { SEX_LABELS } from '@/config/labels';
import { useClasses } from '@/hooks/useClasses';
import { useLatestDefaults } from '@/hooks/useLatestDefaults';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { type SubmitForm, useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { longDay } from '@/utils/dates';
import { type Child, operations } from '@sprout/core';

import { useChildDoubts } from './useChildDoubts';

const { shape } = operations.createChild.input;

const childInput = (today: string) =>
  z.object({
    name: shape.name,
    birthDate: z
      .string()
      .min(1, 'Required')
      .pipe(shape.birthDate)
      .refine(date => date <= today, 'Cannot be in the future'),
    sex: shape.sex,
    classId: shape.classId,
    // A photo that is still on the device has no upload address until it is saved.
    photoUrl: z.string().nullable(),
  });

type ChildValues = z.infer<ReturnType<typeof childInput>>;

const fieldsOf = ({ name, birthDate, sex, classId, photoUrl }: Child): ChildValues => ({
  name,
  birthDate,
  sex,
  classId,
  photoUrl,
});

interface ChildFormState extends SubmitForm<ChildValues, ChildValues> {
  save: () => Promise<void>;
  saveAndAddAnother: () => Promise<void>;
  leave: ReturnType<typeof useLeaveGuard>;
}

export const useChildForm = (
  child: Child | undefined,
  classId: string,
  today: string
): ChildFormState => {
  const { nameOf } = useClasses();
  const blank: ChildValues = {
    name: '',
    birthDate: '',
    sex: 'unspecified',
    classId,
    photoUrl: null,
  };
  const state = useSubmitForm(
    useMemo(() => childInput(today), [today]),
    child ? fieldsOf(child) : blank
  );
  const opened = useLatestDefaults(state, child, child ? fieldsOf(child) : blank);
  const editor = useRecordEditor({
    create: 'createChild',
    update: 'updateChild',
    opened,
    fieldsOf,
    names: {
      name: 'Name',
      birthDate: ['Birth date', longDay],
      sex: ['Sex', sex => SEX_LABELS[sex]],
      classId: ['Class', id => nameOf(id) ?? 'Another class'],
      photoUrl: ['Photo', url => (url ? 'A new photo' : 'No photo')],
    },
  });
  const doubts = useChildDoubts(child, today);
  const leave = useLeaveGuard(state.dirty);

  /** Answers what was saved, if it was. */
  const send = async (): Promise<ChildValues | undefined> => {
    let saved: ChildValues | undefined;
    await state.submit(async values => {
      if (!(await doubts.settle(values))) return undefined;
      const outcome = await editor.save(values);
      if (outcome.ok) saved = values;
      return outcome;
    });
    return saved;
  };

  return {
    ...state,
    leave,
    save: async () => {
      if (await send()) leave();
    },
    saveAndAddAnother: async () => {
      const saved = await send();
      if (!saved) return;
      toast(`Added ${saved.name}`);
      editor.startAnother();
      doubts.startAnother();
      state.form.setFocus('name');
      state.form.reset({ ...blank, classId: saved.classId });
    },
  };
};
