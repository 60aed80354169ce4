import { useConnection } from '@/store/connection';
import { activeMembershipOf, type SessionState, todayOf, useSession } from '@/store/session';
import {
  currentTerm,
  extentOf,
  type Framework,
  type InputOf,
  type OperationName,
  type OutputOf,
  type SchoolClass,
} from '@sprout/core';

import { scopeOf } from './cache/keys';
import {
  type ItemOf,
  type ListName,
  oneQuery,
  type QueryRecipe,
  wholeListQuery,
} from './cache/queries';
import { queryClient } from './query-client';

/** A signal that comes and goes, or a glance at another app, does not fetch everything each time. */
const FRESH_MS = 5 * 60_000;

/** Undefined for what could not be fetched: the next reconnect tries again. */
async function fetchAhead<Data>(recipe: QueryRecipe<Data>): Promise<Data | undefined> {
  const { queryKey, queryFn } = recipe;
  if (useConnection.getState().offline || queryKey[0] !== scopeOf(useSession.getState())) return;
  const known = queryClient.getQueryState<Data>(queryKey);
  if (known && Date.now() - known.dataUpdatedAt < FRESH_MS) return known.data;
  return queryClient.query({ queryKey, queryFn }).catch(() => undefined);
}

const suits = (framework: Framework, { ageBand }: SchoolClass): boolean =>
  framework.ageBand === null || framework.ageBand === ageBand;

/** Fetches what a day with no signal needs, one class at a time so that screens come first. */
export async function prefetchForOffline(session: SessionState): Promise<void> {
  const membership = activeMembershipOf(session);
  if (!membership) return;
  const one = <N extends OperationName>(
    name: N,
    input: InputOf<N>
  ): Promise<OutputOf<N> | undefined> => fetchAhead(oneQuery(session, name, input));
  const all = async <N extends ListName>(name: N, input: InputOf<N>): Promise<ItemOf<N>[]> =>
    (await fetchAhead(wholeListQuery(session, name, input))) ?? [];

  const here = { kindergartenId: membership.kindergartenId };
  const [home, classes] = await Promise.all([one('getHome', here), all('listClasses', here)]);
  const assesses = extentOf('assessment.write', membership.role);
  if (!assesses) return void (await all('listChildren', here));

  const [terms, frameworks, templates, drafts, areas] = await Promise.all([
    all('listTerms', here),
    all('listFrameworks', here),
    all('listQualityTemplates', here),
    all('listQualityRecords', { ...here, status: 'draft' }),
    all('listAreas', here),
    one('getKindergarten', { id: here.kindergartenId }),
  ]);
  for (const { id: recordId, templateId: id, templateVersion: version } of drafts) {
    // A record that has been opened is read from its own answer, and no longer from the list.
    const opened = oneQuery(session, 'getQualityRecord', { id: recordId });
    if (queryClient.getQueryData(opened.queryKey)) await fetchAhead(opened);
    const listed = templates.some(template => template.id === id && template.version === version);
    if (!listed) await one('getQualityTemplate', { id, version });
  }

  for (const { id } of areas.filter(({ archived }) => !archived))
    await one('getLastVisits', { id });

  const term = currentTerm(terms, todayOf(session))?.id;
  const fewClasses = assesses === 'class';
  for (const group of classes.filter(({ archived }) => !archived)) {
    await Promise.all([
      all('listChildren', { classId: group.id }),
      one('getLastVisits', { id: group.id }),
    ]);
    const inUse = home?.assessments.find(task => task.classId === group.id)?.frameworkId;
    for (const framework of frameworks) {
      const likely = fewClasses || suits(framework, group);
      if (term === undefined || (framework.id !== inUse && (framework.archived || !likely)))
        continue;
      const list = await one('getClassSheet', { id: group.id, frameworkId: framework.id, term });
      const versions = new Set(list?.rows.map(row => row.assessment?.frameworkVersion));
      for (const version of versions) {
        if (version && version !== framework.version) {
          await one('getFramework', { id: framework.id, version });
        }
      }
    }
  }
}
