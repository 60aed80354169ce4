import { useApiWrite } from '@/hooks/useApiWrite';
import { isFinal } from '@/services/api/errors';
import { refreshQueries } from '@/services/sync/query-client';
import { confirm, toast } from '@/store/overlays';
import { announce } from '@/utils/announce';
import { countOf } from '@/utils/wording';
import { type ClassReport, outdatedBy } from '@sprout/core';

type Held = Pick<ClassReport, 'id' | 'hasComment' | 'state'>;

interface Release {
  /** Asks first, and answers whether the reports went out. */
  release: (reports: readonly Held[]) => Promise<boolean>;
  busy: boolean;
}

const SENT_BACK = 'Nothing was released, because a report has been sent back meanwhile.';
const UNANSWERED = 'No answer came, so the release may have gone through. It is safe to try again.';

function warningsFor(reports: readonly Held[]): string[] {
  const unread = reports.filter(each => each.state === 'held').length;
  const silent = reports.filter(each => !each.hasComment).length;
  return [
    unread > 0 && `You have not read ${unread} of them.`,
    silent > 0 && `${countOf(silent, 'has', 'have')} no comment.`,
  ].filter(text => text !== false);
}

export function useRelease(): Release {
  const { run, busy } = useApiWrite('releaseReports');

  const release: Release['release'] = async reports => {
    const these = countOf(reports.length, 'report');
    const sure = await confirm({
      title: `Release ${these}?`,
      message: ['Each family finds its report on Home.', ...warningsFor(reports)].join(' '),
      confirmLabel: `Release ${these}`,
    });
    if (!sure) return false;
    const outcome = await run({ reportIds: reports.map(({ id }) => id) });
    if (outcome.ok || (isFinal(outcome.error) && outcome.error.code !== 'not_found'))
      return announce(outcome, `Released ${these}`);
    toast(isFinal(outcome.error) ? SENT_BACK : UNANSWERED, 'failed');
    void refreshQueries(outdatedBy('releaseReports'));
    return false;
  };
  return { release, busy };
}
