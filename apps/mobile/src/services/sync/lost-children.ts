import { api, asApiError } from '@/services/api';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { isRefusal } from '@/utils/failure';

import { keyOf, scopeOf } from './cache/keys';
import { listedRecords } from './cache/listed';
import { forgetMentions } from './cache/refusals';
import { allDrafts, ownDrafts } from './draft-views';
import { cachedQueries } from './query-client';
import { type Draft, draftKey, type ObservationDraft, type Refusal } from './queue/draft';
import { stranded } from './queue/user-steps';
import { runningQueue } from './running-queue';

const isUnsaved = (draft: Draft): draft is ObservationDraft =>
  draft.kind === 'observation' && !draft.finished && !draft.refusal;

const strand = (draft: Draft, refusal: Refusal): void =>
  void runningQueue()?.store.change(draftKey(draft.target), stranded(refusal));

/**
 * A child who has moved, or been unlinked, just drops out of the lists, and no screen asks about
 * them again. So this asks: what is cached of them goes, and a note that was never saved, whose
 * only way in was the child's page, comes under Needs attention.
 */
export async function checkUnlistedChildren(): Promise<void> {
  const session = useSession.getState();
  const scope = scopeOf(session);
  for (const draft of allDrafts().filter(isUnsaved)) {
    const isMember = session.memberships.some(
      ({ kindergartenId, role }) => kindergartenId === draft.kindergartenId && role === draft.role
    );
    if (!isMember) strand(draft, { code: 'no_access', message: 'No access' });
  }

  const unsaved = ownDrafts().filter(isUnsaved);
  const listed = new Set(listedRecords(scope, 'getChild', ['listChildren']).map(({ id }) => id));
  const cached = cachedQueries(scope).flatMap(query => {
    const [, name, , input] = keyOf(query);
    const { id, childId } = (input ?? {}) as Partial<Record<string, string>>;
    return query.state.data === undefined ? [] : ((name === 'getChild' ? id : childId) ?? []);
  });
  const unlisted = cached.filter(id => !listed.has(id));

  for (const id of new Set([...unsaved.map(({ target }) => target.childId), ...unlisted])) {
    if (useConnection.getState().offline || scope !== scopeOf(useSession.getState())) return;
    const error = await api.getChild({ id }).then(() => null, asApiError);
    if (!error || !isRefusal(error)) continue;
    forgetMentions(scope, id);
    for (const draft of unsaved.filter(({ target }) => target.childId === id))
      strand(draft, { code: error.code, message: error.message });
  }
}
