import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { z } from 'zod';

import { requiredDate } from '@/components/common/FormDate';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useObservationDraft } from '@/hooks/useObservationDraft';
import { type SubmitForm, useSubmitForm } from '@/hooks/useSubmitForm';
import type { ObservationContent } from '@/services/sync/queue/draft';
import { confirm } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { type Child, noteOrPhoto, operations, strings } from '@sprout/core';

const observationInput = (today: string) =>
  z
    .object({
      text: operations.createObservation.input.shape.text,
      observedOn: requiredDate.refine(date => date <= today, 'Cannot be in the future'),
      // A photo has no upload address until the queue has sent it.
      photoUrls: strings,
      indicatorIds: strings,
    })
    .check(noteOrPhoto);

type Values = z.infer<ReturnType<typeof observationInput>>;

interface ObservationForm extends Pick<SubmitForm<Values, Values>, 'control' | 'saving'> {
  /** The device could not store the latest change. */
  notStored: boolean;
  save: () => Promise<void>;
  discard: () => Promise<void>;
}

/** The form over a draft on the device, which takes every change as it is made. */
export function useObservationForm(child: Child, draftId: string, today: string): ObservationForm {
  const draft = useObservationDraft({ draftId, childId: child.id, label: child.name });
  const { form, control, submit, saving } = useSubmitForm(
    useMemo(() => observationInput(today), [today]),
    draft.content
  );
  const leave = useLeaveGuard(draft.notStored);
  const navigation = useNavigation();
  const { role } = useMembership();
  // Going back is not enough: after a reload, the timeline is no longer under the editor.
  const toTimeline = () =>
    navigation.dispatch(
      role === 'parent'
        ? StackActions.popTo('Tabs', {
            screen: 'Growth',
            params: { childId: child.id, part: 'observations' },
          })
        : StackActions.popTo('ChildDetail', { childId: child.id })
    );

  const keep = useEffectEvent((values: ObservationContent) => draft.update(values));
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    [form]
  );

  return {
    control,
    saving,
    notStored: draft.notStored,
    save: () =>
      submit(async values => {
        draft.update(values);
        if (await draft.save()) leave(toTimeline);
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
      leave(toTimeline);
    },
  };
}
