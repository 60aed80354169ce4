import { useMemo, useState } from 'react';
import { z } from 'zod';

import { useApiWrite } from '@/hooks/useApiWrite';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { type SubmitForm, useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { type Child, operations } from '@sprout/core';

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
  const create = useApiWrite('createChild');
  const update = useApiWrite('updateChild');
  const blank: ChildValues = {
    name: '',
    birthDate: '',
    sex: 'unspecified',
    classId,
    photoUrl: null,
  };
  const [opened] = useState(child);
  const state = useSubmitForm(
    useMemo(() => childInput(today), [today]),
    opened ?? blank
  );
  const leave = useLeaveGuard(state.dirty);

  // An edit sends only what changed, so it cannot undo a colleague's change to another field.
  const send = (values: ChildValues) => {
    if (!opened) return create.run(values);
    const changes = Object.entries(values).filter(
      ([field, value]) => value !== opened[field as keyof ChildValues]
    );
    return update.run({ ...Object.fromEntries(changes), id: opened.id });
  };

  return {
    ...state,
    leave,
    save: () => state.submit(send, () => leave()),
    saveAndAddAnother: async () => {
      let saved: ChildValues | undefined;
      await state.submit(send, values => (saved = values));
      if (!saved) return;
      toast(`Added ${saved.name}`);
      state.form.setFocus('name');
      state.form.reset({ ...blank, classId: saved.classId });
    },
  };
};
