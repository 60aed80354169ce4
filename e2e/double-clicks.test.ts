import { expect } from 'vitest';

import { addFramework, scoreButton } from './support/scoring';
import { test } from './support/test';
import { createSchool } from '../apps/server/tests/support';

test('the second half of a double click presses nothing that has just appeared', async ({
  sprout,
}) => {
  const school = await createSchool(sprout);
  const { teacher, classId, childId } = school;
  await school.addChild(classId, 'Ben K.');
  const { id } = await addFramework(school, 2, 1);
  const visit = await sprout.open(teacher, {
    path: `children/${childId}/assess?frameworkId=${id}`,
  });

  await scoreButton(visit, 'Indicator 1', 4).dblclick();
  await scoreButton(visit, 'Indicator 2', 5).click();
  await visit.find('button', 'Submit').dblclick();
  await visit.see('Comment for the family');
  await visit.find('button', 'Submit report').dblclick();

  await visit.find('button', 'Open report').waitFor();
  expect(await visit.find('heading', 'Amara O.').count()).toBe(1);
  expect((await teacher.api.listReports({ childId })).items).toMatchObject([
    { domainScores: [{ avg: 4.5 }] },
  ]);
});
