import { expect } from 'vitest';

import { addTemplate, scoreButton } from './support/scoring';
import { test } from './support/test';
import { createSchool } from '../apps/server/tests/support';

test('Submit stops at a colleague’s change, and a cancelled correction brings the visit back', async ({
  sprout,
}) => {
  const school = await createSchool(sprout);
  const { principal, teacher, classId } = school;
  const deputy = await school.addMember('principal', 'Ana');
  const template = await addTemplate(school, 2, 1, 5);
  const [first, second] = template.dimensions[0].items;
  const scores = [{ itemId: second.id, value: 5 }];
  const { id } = await deputy.api.createQualityRecord({ templateId: template.id, classId, scores });
  const head = await sprout.open(principal, { path: `quality-records/${id}/score` });
  const { find, see } = head;

  await head.setOffline(true);
  await scoreButton(head, first.text, 1).click();
  await find('button', 'Submit').click();
  await deputy.api.updateQualityRecord({ id, scores: [{ itemId: second.id, value: 4 }] });
  await head.setOffline(false);
  await head.page.getByRole('dialog').getByText(second.text).waitFor();
  expect((await principal.api.getQualityRecord({ id })).status).toBe('draft');
  await head.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Submit/ })
    .click();
  await see('Scored by Ana and Pat Principal');

  await find('button', 'Reopen to correct').click();
  await find('button', 'Reopen').click();
  await scoreButton(head, first.text, 5).click();
  await see('Saved');
  const room = await sprout.open(teacher, { path: 'action-items' });
  await room.find('button', /^Record of/).click();
  await room.see('50.0%');

  await find('button', 'Cancel the correction').click();
  await find('button', 'Drop the changes').click();
  await see('Correction cancelled');
  await head.goto(`quality-records/${id}`);
  await see('50.0%');
  await see(`Not met: ${first.text}`);
});
