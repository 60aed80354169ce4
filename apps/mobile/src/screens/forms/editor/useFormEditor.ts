import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { type AnyForm } from '@/components/forms/kinds';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { newId } from '@/utils/ids';
import {
  FORM_WORDS,
  type FormGroup,
  type FormKind,
  groupsOf,
  type TemplateKind,
} from '@sprout/core';

import { type Details, detailsOf, detailsSchema, newDetails } from './details';
import { type Origin, useFormSave } from './useFormSave';
import type { KeptEdit } from './useKeptEdit';

export interface EditorStart {
  kind: FormKind;
  /** The form to edit. */
  stored?: AnyForm;
  /** The form to copy. */
  original?: AnyForm;
  templateKind?: TemplateKind;
  kept: KeptEdit;
}

interface FormEditing {
  details: UseFormReturn<Details, unknown, Details>;
  groups: FormGroup[];
  setGroups: Dispatch<SetStateAction<FormGroup[]>>;
  save: () => Promise<void>;
  saving: boolean;
  /** Why the last try did not save. */
  problem: string | undefined;
}

function outlineProblem(kind: FormKind, groups: FormGroup[]): string | undefined {
  const words = FORM_WORDS[kind];
  if (groups.length === 0) return `Add at least one ${words.group} with an ${words.item} in it.`;
  const empty = groups.find(group => group.items.length === 0);
  return empty && `“${empty.name}” is empty. Add an ${words.item} to it, or remove it.`;
}

export function useFormEditor({
  kind,
  stored,
  original,
  templateKind,
  kept,
}: EditorStart): FormEditing {
  const { found, keep } = kept;
  const source = stored ?? original;
  const [opened] = useState(() => (source ? groupsOf(source) : []));
  const [groups, setGroups] = useState<FormGroup[]>(found?.groups ?? opened);
  const [tried, setTried] = useState(false);
  const { form, submit, saving, dirty, failure } = useSubmitForm(detailsSchema, {
    ...(stored ? detailsOf(stored) : newDetails(original, templateKind)),
    ...found?.details,
  });
  const [origin] = useState<Origin>(() => ({
    id: stored?.id ?? found?.id ?? newId(),
    version: found?.version ?? stored?.version,
    details: found ? found.opened : stored && detailsOf(stored),
  }));
  const send = useFormSave(kind, origin);
  const changed = dirty || groups !== opened;
  const leave = useLeaveGuard(changed, kept.close);
  const unfinished = outlineProblem(kind, groups);

  useEffect(() => {
    if (!changed) return keep(null);
    const { id, version, details } = origin;
    const store = () => keep({ id, version, opened: details, groups, details: form.getValues() });
    store();
    return form.subscribe({ formState: { values: true }, callback: store });
  }, [changed, keep, origin, groups, form]);

  const save = async () => {
    setTried(true);
    // The fields are checked all the same, so that every problem shows at once.
    if (unfinished) return submit(() => Promise.resolve());
    await submit(
      details => send({ details, groups }),
      () => {
        toast('Saved');
        leave();
      }
    );
  };

  const badDetails = Object.keys(form.formState.errors).length > 0;
  const blocked = badDetails ? 'Check the marked field at the top.' : unfinished;
  return { details: form, groups, setGroups, save, saving, problem: (tried && blocked) || failure };
}
