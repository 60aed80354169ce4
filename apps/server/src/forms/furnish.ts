import { randomUUID } from 'node:crypto';

import { usualTermOn } from '@sprout/core';

import { frameworkContent, templateContent } from './content';
import { starterFrameworks, starterTemplates } from './starters';
import { insertForm } from './store';
import type { WriteContext } from '../kernel/context';
import { insertTerm } from '../terms/store';

/** Gives a new kindergarten its first term and its starter forms. */
export async function furnishKindergarten(
  ctx: WriteContext,
  kindergartenId: string,
  today: string
): Promise<void> {
  await insertTerm(ctx, {
    id: randomUUID(),
    kindergartenId,
    ...usualTermOn(today),
    assessmentsDueOn: null,
  });
  for (const starter of starterFrameworks) {
    await insertForm(ctx, { kindergartenId, kind: 'framework' }, frameworkContent(starter));
  }
  for (const starter of starterTemplates) {
    await insertForm(ctx, { kindergartenId, kind: starter.kind }, templateContent(starter));
  }
}
