import type { AssessmentTarget } from '@/services/sync/queue/draft';
import type { School } from '@sprout/server/testing';

/** A framework of the indicators `a` and `b`, and what names the child's assessment on it. */
export async function addShortFramework(school: School) {
  const { kindergartenId, classId, childId, principal } = school;
  const framework = await principal.api.createFramework({
    kindergartenId,
    name: 'Short',
    domains: [
      {
        name: 'Play',
        indicators: [
          { id: 'a', text: 'Shares toys' },
          { id: 'b', text: 'Takes turns' },
        ],
      },
    ],
  });
  const [{ id: termId, name: term }] = (await principal.api.listTerms({ kindergartenId })).items;
  const place = { childId, frameworkId: framework.id, term };
  const target: AssessmentTarget = {
    kind: 'assessment',
    ...place,
    termId,
    classId,
    version: 1,
    label: 'Amara O.',
  };
  return { place, target, sheetInput: { id: classId, frameworkId: framework.id, term: termId } };
}
