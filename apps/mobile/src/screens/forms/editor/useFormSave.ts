import { useRef } from 'react';

import { type AnyForm, FORM_OPERATIONS } from '@/components/forms/kinds';
import { type Send, useApiTask, type WriteOutcome } from '@/hooks/useApiTask';
import { keepsMine } from '@/hooks/useRecordEditor';
import { useMembership } from '@/store/session';
import { statusOf } from '@/utils/failure';
import {
  type FormKind,
  groupsAsDimensions,
  groupsAsDomains,
  groupsOf,
  sameValue,
} from '@sprout/core';

import { type Details, detailsOf } from './details';
import { type FormContent, mergeForms } from './merge';

/** Where an edit began. A new form has only its id. */
export interface Origin {
  id: string;
  version?: number;
  /** Some of these are kept outside the versions. */
  details?: Details;
}

const contentOf = (form: AnyForm): FormContent => ({
  details: detailsOf(form),
  groups: groupsOf(form),
});

function inputOf(kind: FormKind, { details, groups }: FormContent) {
  const { ageBand, levels, name, description, ...ofTemplate } = details;
  return kind === 'framework'
    ? { name, description, ageBand, levels, domains: groupsAsDomains(groups) }
    : { name, description, ...ofTemplate, dimensions: groupsAsDimensions(groups) };
}

/** Saves a form: once however often it is tried, and together with what others have saved since. */
export function useFormSave(
  kind: FormKind,
  origin: Origin
): (mine: FormContent) => Promise<WriteOutcome<void>> {
  const { kindergartenId } = useMembership();
  const { perform } = useApiTask();
  /** What each earlier try sent, and what the editor then held. One may be stored, its answer lost. */
  const tries = useRef<{ sent: FormContent; held: FormContent }[]>([]);
  const { get, create, update } = FORM_OPERATIONS[kind];
  const { id, version = 1 } = origin;

  async function baseOf(send: Send, latest: AnyForm): Promise<FormContent> {
    const landed = tries.current.filter(({ sent }) => sameValue(sent, contentOf(latest))).at(-1);
    if (landed) return landed.held;
    const begunOn = contentOf(
      latest.version === version ? latest : await send(get, { id, version })
    );
    return { ...begunOn, details: origin.details ?? begunOn.details };
  }

  async function saveOver(send: Send, latest: AnyForm, mine: FormContent): Promise<void> {
    const theirs = contentOf(latest);
    const sent = await mergeForms({ base: await baseOf(send, latest), mine, theirs }, keepsMine);
    if (sameValue(sent, theirs)) return;
    tries.current.push({ sent, held: mine });
    const stored: Record<string, unknown> = inputOf(kind, theirs);
    const changes = Object.entries(inputOf(kind, sent)).filter(
      ([field, value]) => !sameValue(value, stored[field])
    );
    try {
      await send(update, { ...Object.fromEntries(changes), id, versionWas: latest.version });
    } catch (error) {
      const newer = statusOf(error) === 409 ? await send(get, { id }) : latest;
      if (newer.version === latest.version) throw error;
      await saveOver(send, newer, mine);
    }
  }

  return mine =>
    perform(async send => {
      // A repeated create answers the form as it is, so what was corrected since follows as an edit.
      const latest = origin.version
        ? await send(get, { id })
        : await send(create, { ...inputOf(kind, mine), id, kindergartenId });
      await saveOver(send, latest, mine);
    });
}
