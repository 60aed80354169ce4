import { withPresentGrants } from './sessions';
import { demand } from '../access';
import type { Context } from '../kernel/context';
import { lockRoster } from '../roster/guards';

/**
 * Waits for the roster, and then checks the caller anew. Of two principals who remove each other at
 * once the second is refused, and no invite outlives the removal of the principal who is making it.
 */
export async function lockAsManager(ctx: Context, kindergartenId: string): Promise<void> {
  await lockRoster(ctx.db, kindergartenId);
  demand((await withPresentGrants(ctx)).caller, 'member.manage', { kindergartenId });
}
