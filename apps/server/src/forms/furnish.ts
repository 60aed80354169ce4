import type { WriteContext } from '../kernel/context';

/** Gives a new kindergarten its first term and its starter forms. */
export async function furnishKindergarten(
  _ctx: WriteContext,
  _kindergartenId: string,
  _today: string
): Promise<void> {}
