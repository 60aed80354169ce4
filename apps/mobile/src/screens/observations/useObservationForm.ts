import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { z } from 'zod';

import { requiredDate } from '@/components/common/FormDate';
import { useCan } from '@/hooks/useCan';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useObservationDraft } from '@/hooks/useObservationDraft';
import { type SubmitForm, useSubmitForm } from '@/hooks/useSubmitForm';
import { confirm, toast } from '@/store/overlays';
import { noteOrPhoto, observedOnProblem, operations, strings } from '@sprout/core';

const observationInput = (today: string) =>
  z
    .object({
      text: operations.createObservation.input.shape.text,
      observedOn: requiredDate.superRefine((date, check) => {
        const problem = observedOnProblem(date, today, today);
        if (problem) check.addIssue(problem);
      }),
      // A photo has no upload address until the queue has sent it.
      photoUrls: strings,
      indicatorIds: strings,
      sharedWithFamily: z.boolean().optional(),
    })
    .check(noteOrPhoto);

type Values = z.infer<ReturnType<typeof observationInput>>;

/** A draft, and whom it is about if it is a new one. */
export type Subject = Parameters<typeof useObservationDraft>[0] & { others: string[] };

interface ObservationForm extends Pick<SubmitForm<Values, Values>, 'control' | 'saving'> {
  /** Everybody whom the note is about. */
  childIds: [string, ...string[]];
  setChildren: (childIds: string[], label: string) => void;
  /** The device could not store the latest change. */
  notStored: boolean;
  save: () => Promise<void>;
  discard: () => Promise<void>;
}

/** The form over a draft on the device, which takes every change as it is made. */
export function useObservationForm({ others, ...about }: Subject, today: string): ObservationForm {
  const draft = useObservationDraft(about);
  const { otherChildIds: stored, ...content } = draft.content;
  const [otherChildIds, setOtherChildIds] = useState(stored?.length ? stored : others);
  const { form, control, submit, saving } = useSubmitForm(
    useMemo(() => observationInput(today), [today]),
    content
  );
  const leave = useLeaveGuard(draft.notStored);
  const navigation = useNavigation();
  const atHome = useCan('observation.writeHome');
  const { childId } = draft;
  // An editor that was opened by its address has only the tabs under it, and gives way to the timeline.
  const reloaded = useRoute().path !== undefined;
  const goOn = () => {
    if (atHome)
      navigation.dispatch(
        StackActions.popTo('Tabs', { screen: 'Growth', params: { childId, part: 'observations' } })
      );
    else if (reloaded) navigation.dispatch(StackActions.popTo('ChildDetail', { childId }));
    else navigation.goBack();
  };

  const store = (values: Values) => draft.update({ ...values, otherChildIds });
  const keep = useEffectEvent(store);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    [form]
  );

  return {
    control,
    saving,
    childIds: [childId, ...otherChildIds],
    setChildren: ([first, ...rest], label) => {
      setOtherChildIds(rest);
      draft.update({ childId: first, otherChildIds: rest, label });
    },
    notStored: draft.notStored,
    save: () =>
      submit(async values => {
        store(values);
        if (!(await draft.save())) return;
        toast(
          otherChildIds.length > 0 ? `Saved for ${otherChildIds.length + 1} children` : 'Saved'
        );
        leave(goOn);
      }),
    discard: async () => {
      const sure = await confirm({
        title: 'Discard this draft?',
        message: 'Its text and photos are deleted from this device.',
        confirmLabel: 'Discard',
        danger: true,
      });
      if (!sure) return;
      draft.discard();
      leave(goOn);
    },
  };
}
