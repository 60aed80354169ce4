import { screen } from '@testing-library/react-native';

import { plusMonths } from '@sprout/core';

import { fillIn, press, renderApp, startSchool } from '../../support/app';
import { willPick } from '../forms/willPick';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const LOST = { fail: 'unreachable', afterEffect: true, times: 1 };

async function rosterOf({ principal: { api }, kindergartenId }) {
  const classes = (await api.listClasses({ kindergartenId })).items;
  return (await api.listChildren({ kindergartenId })).items.map(({ name, classId }) => {
    const { name: className, ageBand } = classes.find(({ id }) => id === classId);
    return `${name} in ${className} (${ageBand})`;
  });
}

it('imports the good rows once, into new and chosen classes, though an answer is lost', async () => {
  const school = await startSchool();
  const born = plusMonths(new Date().toISOString().slice(0, 10), -72);
  await renderApp(school.principal, { path: 'roster-import' });
  willPick('roster.csv', `Name,Born,Class\nAda,${born},\nBen,${born},Oak\nCai,never,Oak`);
  await press('Choose a file');
  await screen.findByText('2 children to add · 1 row cannot go in');
  await press('Choose their class');
  await press('Sunflower', 'radio');

  school.backend.addFault({ on: 'createChildren', ...LOST });
  await press('Add 2 children');
  await screen.findByText(/reach the server/);
  await press('Add 2 children');
  await screen.findByText('2 children are on the roster');
  expect(await rosterOf(school)).toEqual([
    'Ada in Sunflower (middle)',
    'Amara O. in Sunflower (middle)',
    'Ben in Oak (large)',
  ]);
});

it('moves a year up once, as planned, though an answer is lost', async () => {
  const school = await startSchool();
  const oak = await school.addClass('Oak', 'large');
  await school.addChild(oak.id, 'Oli');
  await school.addChild(school.classId, 'Sam');
  await renderApp(school.principal, { path: 'move-up' });
  await press('2 to Oak');
  await fillIn('Its name next year', 'Daisy');
  await press('Sam: With the class');
  await press('Stays', 'radio');
  await press('Done');
  await screen.findByText('3 children: 1 moving · 1 staying · 1 leaving');

  school.backend.addFault({ on: 'rollOver', ...LOST });
  await press('Move up');
  await press('Move up now');
  await press('Try again');
  await screen.findByText('1 moved, 1 stayed and 1 left');
  expect(await rosterOf(school)).toEqual(['Amara O. in Oak (large)', 'Sam in Daisy (middle)']);
  expect(
    (await school.principal.api.listTerms({ kindergartenId: school.kindergartenId })).items
  ).toHaveLength(2);
});

it('says before moving up that a running term’s unfinished assessments go with the children', async () => {
  const { principal, kindergartenId, childId } = await startSchool();
  const { assessments } = await principal.api.getHome({ kindergartenId });
  await principal.api.createAssessment({ childId, ...assessments[0] });
  await renderApp(principal, { path: 'move-up' });
  await screen.findByText(/has 1 unfinished assessment\. Until it ends/);
});
