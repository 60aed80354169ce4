import type { Context } from '../kernel/context';
import type { QualityTasks } from '@sprout/core';

/** What Home shows of quality work. Empty for a parent. */
export async function qualityTasks(_ctx: Context, _kindergartenId: string): Promise<QualityTasks> {
  return { records: [], overdueCount: 0, actionItems: { open: 0, late: 0, nextDueOn: null } };
}
