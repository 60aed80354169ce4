import type { AgeBand } from '../contract/fields';

/** The first framework for a class's age band, else the first for any age, else the first. */
export const defaultFramework = <F extends { ageBand: AgeBand | null }>(
  frameworks: readonly F[],
  ageBand: AgeBand
): F | undefined =>
  frameworks.find(framework => framework.ageBand === ageBand) ??
  frameworks.find(framework => framework.ageBand === null) ??
  frameworks[0];
