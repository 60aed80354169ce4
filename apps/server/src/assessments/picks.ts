import { badField } from '@sprout/core';

import type { DraftContent, DraftEdits } from './merge';
import { WHOLE_FAMILY } from '../access';
import type { Db } from '../db/database';
import { fromJson } from '../db/tables/common';
import { observationsById } from '../observations/queries';

/** A moment that the draft already holds is not checked again: once gone, it is just not shown. */
export async function refuseBadPicks(
  db: Db,
  draft: Pick<DraftContent, 'picks'> & { childId: string },
  edits: DraftEdits,
  indicatorIds: readonly string[]
): Promise<void> {
  for (const field of ['strengthIds', 'nextStepIds', 'momentIds'] as const) {
    const ids = edits[field] ?? [];
    if (new Set(ids).size < ids.length) throw badField(field, 'The same one is chosen twice');
    if (field !== 'momentIds' && ids.some(id => !indicatorIds.includes(id)))
      throw badField(field, 'Choose among the indicators of this framework');
  }

  const { momentIds: held = [] } = fromJson(draft.picks);
  const added = edits.momentIds?.filter(id => !held.includes(id)) ?? [];
  const shown = await observationsById(db, added, WHOLE_FAMILY);
  if (added.some(id => shown.get(id)?.childId !== draft.childId)) {
    throw badField(
      'momentIds',
      'A moment must be an observation of this child that the whole family may read'
    );
  }
}
