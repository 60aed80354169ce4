import type { Locator } from 'playwright-core';

import type { Framework, QualityTemplate } from '@sprout/core';

import type { Visit } from './visit';
import type { School } from '../../apps/server/tests/support';

// Forms of any size. Lines are named "Item 1" or "Indicator 1" and upwards, in even groups.

const numbered = (count: number, from = 0): number[] =>
  Array.from({ length: count }, (_, index) => from + index + 1);

const grouped = (lines: number, groups: number): [number, number[]][] =>
  numbered(groups).map(group => [group, numbered(lines / groups, ((group - 1) * lines) / groups)]);

export const addTemplate = (
  { principal, kindergartenId }: School,
  items: number,
  groups: number,
  maxScore: number
): Promise<QualityTemplate> =>
  principal.api.createQualityTemplate({
    kindergartenId,
    name: `Visit of ${items} items`,
    kind: 'inspection',
    dimensions: grouped(items, groups).map(([group, lines]) => ({
      name: `Dimension ${group}`,
      items: lines.map(line => ({
        text: `Item ${line}`,
        maxScore,
        // Rows of uneven height, as on a real checklist.
        guidance: 'Look around the room and listen. '.repeat(line % 4) || undefined,
      })),
    })),
  });

export const addFramework = (
  { principal, kindergartenId }: School,
  indicators: number,
  groups: number
): Promise<Framework> =>
  principal.api.createFramework({
    kindergartenId,
    name: `Growth in ${indicators} indicators`,
    ageBand: 'middle',
    domains: grouped(indicators, groups).map(([group, lines]) => ({
      name: `Domain ${group}`,
      indicators: lines.map(line => ({ text: `Indicator ${line}` })),
    })),
  });

/** The button for a score, on the line of an item, an indicator or a child. */
export const scoreButton = (visit: Visit, line: string, value: number): Locator =>
  visit.find('radiogroup', line).getByRole('radio', { name: new RegExp(`^${value}(,|$)`) });
