import type { AgeBand } from '@sprout/core';

import { setUp } from '../support/vitest';

export const INDICATORS = ['runs', 'washes', 'listens', 'tells', 'asks', 'shares'];

const indicators = (...ids: string[]) => ids.map(id => ({ id, text: `Indicator ${id}` }));

export const DOMAINS = [
  { id: 'health', name: 'Health', indicators: indicators('runs', 'washes') },
  { id: 'language', name: 'Language', indicators: indicators('listens', 'tells', 'asks') },
  { id: 'social', name: 'Social', indicators: indicators('shares') },
];

export const all = (level: number): number[] => Array(6).fill(level);

export const scoresOf = (values: number[], ids = INDICATORS) =>
  values.map((value, index) => ({ indicatorId: ids[index]!, value }));

/** A school on 1 March 2027, in the term Spring, with Autumn behind it and a framework of six indicators. */
export async function setUpAssessments(options?: Parameters<typeof setUp>[0]) {
  const school = await setUp(options);
  const { principal, teacher, kindergartenId, childId, classId } = school;
  const [first] = (await principal.api.listTerms({ kindergartenId })).items;
  await principal.api.updateTerm({
    id: first!.id,
    name: 'Spring',
    startsOn: '2027-02-01',
    endsOn: '2027-06-30',
  });
  await principal.api.createTerm({
    kindergartenId,
    name: 'Autumn',
    startsOn: '2026-09-01',
    endsOn: '2027-01-31',
  });
  const { id: frameworkId } = await principal.api.createFramework({
    kindergartenId,
    name: 'Six things',
    ageBand: 'middle',
    domains: DOMAINS,
  });
  const place = { childId, frameworkId, term: 'Spring' };

  return {
    ...school,
    frameworkId,
    place,
    addFramework: async (name: string, ageBand: AgeBand | null) =>
      (await principal.api.createFramework({ kindergartenId, name, ageBand, domains: DOMAINS })).id,
    addColleague: () => school.addMember('teacher', 'Omar Colleague', { classId }),
    /** Scores and submits. */
    async assess(
      values: number[],
      where: Partial<typeof place> & { comment?: string } = {},
      by = teacher.api
    ) {
      const { id } = await by.createAssessment({ ...place, scores: scoresOf(values), ...where });
      return by.submitAssessment({ id });
    },
  };
}
