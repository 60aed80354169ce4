import { useApiWrite } from '@/hooks/useApiWrite';
import { confirm } from '@/store/overlays';
import { announce } from '@/utils/announce';
import { countOf } from '@/utils/wording';
import type { ClassReport } from '@sprout/core';

type Held = Pick<ClassReport, 'id' | 'hasComment' | 'state'>;

interface Release {
  /** Asks first, and answers whether the reports went out. */
  release: (reports: readonly Held[]) => Promise<boolean>;
  busy: boolean;
}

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
    return (
      sure && announce(await run({ reportIds: reports.map(({ id }) => id) }), `Released ${these}`)
    );
  };
  return { release, busy };
}
