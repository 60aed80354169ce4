import type { Child, Framework, OutputOf } from '@sprout/core';

export interface Gap {
  child: Child;
  lastObservedOn: string | null;
  /** Nothing at all has been recorded lately. */
  overlooked: boolean;
  /** The domains to which no recent observation is linked. */
  domains: string[];
}

/** The children, those who have gone longest without an observation first. */
export function gapsOf(
  children: readonly Child[],
  observing: OutputOf<'getClassObserving'>,
  framework: Framework | undefined
): Gap[] {
  const byChild = new Map(observing.children.map(each => [each.childId, each]));
  return children
    .map(child => {
      const { lastObservedOn = null, indicatorIds = [] } = byChild.get(child.id) ?? {};
      const domains = (framework?.domains ?? [])
        .filter(({ indicators }) => !indicators.some(({ id }) => indicatorIds.includes(id)))
        .map(({ name }) => name);
      return {
        child,
        lastObservedOn,
        overlooked: (lastObservedOn ?? '') < observing.since,
        domains,
      };
    })
    .sort((one, other) => (one.lastObservedOn ?? '').localeCompare(other.lastObservedOn ?? ''));
}
