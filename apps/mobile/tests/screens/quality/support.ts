import { dateIn, plusDays, type TemplateKind } from '@sprout/core';

import { startSchool } from '../../support/app';

const DIMENSIONS = [
  {
    id: 'safety',
    name: 'Safety',
    items: [
      { id: 'exits', text: 'Exits are clear', maxScore: 10 },
      { id: 'water', text: 'Water is in reach', maxScore: 10 },
    ],
  },
  { id: 'play', name: 'Play', items: [{ id: 'choice', text: 'Children choose', maxScore: 10 }] },
];

/** A school with the inspection "Room walk" and its matching self-check "Room check". */
export async function startQuality() {
  const school = await startSchool();
  const { api } = school.principal;
  const { kindergartenId } = school;
  const day = (offset = 0) => plusDays(dateIn('UTC', Date.now()), offset);
  const template = (name: string, kind: TemplateKind) =>
    api.createQualityTemplate({ kindergartenId, name, kind, dimensions: DIMENSIONS });
  const walk = await template('Room walk', 'inspection');
  const check = await template('Room check', 'selfcheck');

  /** Submits scores for exits, water and choice; the note goes on the first. */
  const submit = async (
    values: number[],
    { classId = school.classId, templateId = walk.id, note, on }: Record<string, string> = {}
  ) => {
    const scores = ['exits', 'water', 'choice'].map((itemId, index) => ({
      itemId,
      value: values[index],
      note: index === 0 ? note : undefined,
    }));
    const { id } = await api.createQualityRecord({ templateId, classId, scores });
    return api.submitQualityRecord({ id, completedOn: on });
  };
  const actions = async (status: 'open' | 'done') =>
    (await api.listActionItems({ kindergartenId, status })).items;

  return { ...school, api, day, walk, check, submit, actions };
}
