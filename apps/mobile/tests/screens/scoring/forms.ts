import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp, startSchool } from '../../support/app';

const lineOf = (name: string) => screen.findAllByLabelText(name).then(found => found[0]!);

const buttonFor = async (line: string, value: number) =>
  within(await lineOf(line)).getByRole('radio', { name: new RegExp(`^${value}(,|$)`) });

export async function tapScore(line: string, value: number) {
  const button = await buttonFor(line, value);
  await act(async () => fireEvent.press(button));
}

/** Also waits for the rest of the row, which follows the frame that shows the score. */
export async function score(line: string, value: number) {
  await tapScore(line, value);
  await act(() => new Promise(done => requestAnimationFrame(() => setTimeout(done))));
}

export const inLine = async (line: string) => within(await lineOf(line));

export const chosenIn = async (line: string) =>
  (await inLine(line)).queryByRole('radio', { checked: true })?.props.accessibilityLabel[0] ?? null;

/** A school with a checklist, and the address of an inspection that nobody has started. */
export async function withChecklist(kind: 'inspection' | 'selfcheck' = 'inspection') {
  const school = await startSchool();
  const { kindergartenId, classId, principal } = school;
  const template = await principal.api.createQualityTemplate({
    kindergartenId,
    name: 'Visit',
    kind,
    dimensions: [
      {
        name: 'Safety',
        items: [
          { id: 'exits', text: 'Exits', maxScore: 10, guidance: 'Try each door.' },
          { id: 'floor', text: 'Floor', maxScore: 5 },
        ],
      },
      { name: 'Play', items: [{ id: 'toys', text: 'Toys', maxScore: 47 }] },
    ],
  });
  const id = randomUUID();
  const path = `quality-records/${id}/score?templateId=${template.id}&classId=${classId}`;
  return { ...school, template, id, path };
}

export const INDICATORS = ['Runs', 'Jumps', 'Listens', 'Retells', 'Shares', 'Waits'];

const indicators = (from: number) =>
  INDICATORS.slice(from, from + 2).map(text => ({ id: text, text }));

/** A school with Amara and Ben, and a framework of six indicators in three domains. */
export async function withFramework() {
  const school = await startSchool();
  const { kindergartenId, classId, childId, principal, teacher } = school;
  const framework = await principal.api.createFramework({
    kindergartenId,
    name: 'Growth',
    ageBand: 'middle',
    levels: ['Not yet', 'Rarely', 'Sometimes', 'Usually', 'Always'],
    domains: ['Health', 'Language', 'Social'].map((name, index) => ({
      id: name,
      name,
      indicators: indicators(index * 2),
    })),
  });
  const ben = await teacher.api.createChild({
    classId,
    name: 'Ben K.',
    birthDate: '2022-01-01',
    sex: 'male',
  });
  const term = (await teacher.api.listTerms({ kindergartenId })).items[0]!.name;
  const frameworkId = framework.id;

  return {
    ...school,
    framework,
    benId: ben.id,
    round: { frameworkId, term },
    formPath: `children/${childId}/assess?frameworkId=${frameworkId}`,
    openClass: () =>
      renderApp(teacher, { path: `classes/${classId}/assessments?frameworkId=${frameworkId}` }),
  };
}

export const scoresOf = (...values: number[]) =>
  values.map((value, index) => ({ indicatorId: INDICATORS[index]!, value }));
