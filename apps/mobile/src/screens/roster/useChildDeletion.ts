import { useApiWrite } from '@/hooks/useApiWrite';
import { api } from '@/services/api';
import { confirm } from '@/store/overlays';
import { announce, announceFailure } from '@/utils/announce';
import { countOf } from '@/utils/wording';
import type { Child } from '@sprout/core';

/** Deletes a child after saying, from fresh counts, what goes too. Answers whether it was done. */
export const useChildDeletion = ({ id, name }: Child): (() => Promise<boolean>) => {
  const { run } = useApiWrite('deleteChild');

  const ask = async () => {
    const counts = await api.countChildRecords({ id });
    const records = [
      countOf(counts.assessments, 'assessment and its report', 'assessments and their reports'),
      countOf(counts.observations, 'observation'),
      countOf(counts.growthBooks, 'growth book'),
      countOf(counts.threads, 'conversation'),
      'the profile and every photo',
    ].filter(line => !line.startsWith('0 '));
    return confirm({
      title: `Delete ${name}?`,
      message: `This cannot be undone. The family also loses:\n\n${records.map(line => `• ${line}`).join('\n')}\n\nIf the child has only left, archive instead.`,
      confirmLabel: 'Delete',
      danger: true,
    });
  };

  return async () => {
    const sure = await ask().catch(announceFailure);
    return sure === true && announce(await run({ id }), `Deleted ${name}`);
  };
};
