import { type AgeBand, dateIn, plusDays } from '@sprout/core';

import { startSchool } from '../../support/app';

const DOMAINS = [
  {
    id: 'health',
    name: 'Health',
    indicators: [
      { id: 'runs', text: 'Runs and stops' },
      { id: 'washes', text: 'Washes hands' },
    ],
  },
  {
    id: 'language',
    name: 'Language',
    indicators: [{ id: 'tells', text: 'Tells a story', atHome: 'Take turns at bedtime.' }],
  },
];

/** A school in the term "Now", after "Before", whose one framework "Basics" has three indicators. */
export async function startAssessing() {
  const school = await startSchool();
  const { kindergartenId, principal, teacher } = school;
  const { api } = principal;
  for (const { id } of (await api.listFrameworks({ kindergartenId })).items)
    await api.updateFramework({ id, archived: true });
  const [term] = (await api.listTerms({ kindergartenId })).items;
  await api.updateTerm({ id: term!.id, name: 'Now' });
  const startsOn = plusDays(dateIn('UTC', Date.now()), -400);
  await api.createTerm({ kindergartenId, name: 'Before', startsOn });
  const addFramework = (name: string, ageBand: AgeBand | null = null) =>
    api.createFramework({ kindergartenId, name, ageBand, domains: DOMAINS });
  const place = {
    childId: school.childId,
    frameworkId: (await addFramework('Basics')).id,
    term: 'Now',
  };

  /** The note goes on the first indicator. */
  const draft = (
    values: number[],
    { note, ...rest }: Partial<typeof place> & { note?: string; comment?: string } = {}
  ) =>
    teacher.api.createAssessment({
      ...place,
      ...rest,
      scores: values.map((value, at) => ({
        indicatorId: ['runs', 'washes', 'tells'][at]!,
        value,
        note: at === 0 ? note : undefined,
      })),
    });
  const assess: (
    ...input: Parameters<typeof draft>
  ) => ReturnType<typeof api.submitAssessment> = async (...input) =>
    teacher.api.submitAssessment({ id: (await draft(...input)).id });

  return { ...school, addFramework, draft, assess };
}
