import type { AgeBand } from '../contract/fields';

/** The newest framework for a class's age band, else the first for any age, else the first. */
export const defaultFramework = <F extends { ageBand: AgeBand | null }>(
  frameworks: readonly F[],
  ageBand: AgeBand
): F | undefined =>
  frameworks.filter(framework => framework.ageBand === ageBand).at(-1) ??
  frameworks.find(framework => framework.ageBand === null) ??
  frameworks[0];
