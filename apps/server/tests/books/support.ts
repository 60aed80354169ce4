import { setUp } from '../support/vitest';

export async function withReport({ reviewReports = false } = {}) {
  const school = await setUp();
  const { teacher, principal, childId, kindergartenId } = school;
  await principal.api.updateKindergarten({ id: kindergartenId, reviewReports });
  const framework = await principal.api.createFramework({
    kindergartenId,
    name: 'Short',
    domains: [{ name: 'Play', indicators: [{ id: 'a', text: 'Plays' }] }],
  });
  const draft = await teacher.api.createAssessment({
    childId,
    frameworkId: framework.id,
    term: 'Spring',
    scores: [{ indicatorId: 'a', value: 4 }],
  });
  return { ...school, draft, report: await teacher.api.submitAssessment(draft) };
}
