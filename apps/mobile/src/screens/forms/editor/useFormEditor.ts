import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { type AnyForm, FORM_OPERATIONS } from '@/components/forms/kinds';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { confirm, toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import {
  FORM_WORDS,
  type FormGroup,
  type FormKind,
  groupsAsDimensions,
  groupsAsDomains,
  groupsOf,
  type TemplateKind,
} from '@sprout/core';

import { type Details, detailsOf, detailsSchema, newDetails } from './details';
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

const mayReplaceNewer = (): Promise<boolean> =>
  confirm({
    title: 'Somebody saved a newer version',
    message: 'It was changed after you opened it. Saving yours replaces those changes.',
    confirmLabel: 'Save mine',
    cancelLabel: 'Not now',
  });

export function useFormEditor({
  kind,
  stored,
  original,
  templateKind,
  kept,
}: EditorStart): FormEditing {
  const { found, keep } = kept;
  const { kindergartenId } = useMembership();
  const source = stored ?? original;
  const [opened] = useState(() => (source ? groupsOf(source) : []));
  const [groups, setGroups] = useState<FormGroup[]>(found?.groups ?? opened);
  const [tried, setTried] = useState(false);
  const { form, submit, saving, dirty, failure } = useSubmitForm(
    detailsSchema,
    found?.details ?? (stored ? detailsOf(stored) : newDetails(original, templateKind))
  );
  const create = useApiWrite(FORM_OPERATIONS[kind].create);
  const update = useApiWrite(FORM_OPERATIONS[kind].update);
  const changed = dirty || groups !== opened;
  const leave = useLeaveGuard(changed, kept.close);
  const unfinished = outlineProblem(kind, groups);
  const version = found?.version ?? stored?.version;

  useEffect(() => {
    if (!changed) return keep(null);
    const store = () => keep({ version, groups, details: form.getValues() });
    store();
    return form.subscribe({ formState: { values: true }, callback: store });
  }, [changed, keep, version, groups, form]);

  const send = async ({ name, description, ageBand, levels, kind: chosenKind }: Details) => {
    const content = {
      name,
      description,
      ...(kind === 'framework'
        ? { ageBand, levels, domains: groupsAsDomains(groups) }
        : { kind: chosenKind, dimensions: groupsAsDimensions(groups) }),
    };
    if (!stored) return create.run({ ...content, kindergartenId });
    const edit = { ...content, id: stored.id };
    const outcome = await update.run({ ...edit, versionWas: version });
    const overtaken = !outcome.ok && outcome.error.status === 409;
    return overtaken && (await mayReplaceNewer()) ? update.run(edit) : outcome;
  };

  const save = async () => {
    setTried(true);
    // The fields are checked all the same, so that every problem shows at once.
    if (unfinished) return submit(() => Promise.resolve());
    await submit(send, () => {
      toast('Saved');
      leave();
    });
  };

  const badDetails = Object.keys(form.formState.errors).length > 0;
  const blocked = badDetails ? 'Check the marked field at the top.' : unfinished;
  return { details: form, groups, setGroups, save, saving, problem: (tried && blocked) || failure };
}
