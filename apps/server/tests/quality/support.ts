import sharp from 'sharp';

import type { Api, QualityTemplate, TemplateKind } from '@sprout/core';

import { setUp } from '../support/vitest';

export type Marks = Record<string, number | null>;

/** `{room: {a: 10}}` is a dimension "room" with one item "a" out of 10. */
export const dimensionsOf = (shape: Record<string, Record<string, number>>) =>
  Object.entries(shape).map(([id, items]) => ({
    id,
    name: `Dimension ${id}`,
    items: Object.entries(items).map(([item, maxScore]) => ({
      id: item,
      text: `Item ${item}`,
      maxScore,
    })),
  }));

/** Null is "not applicable". */
export const scoresOf = (marks: Marks) =>
  Object.entries(marks).map(([itemId, value]) =>
    value === null ? { itemId, notApplicable: true } : { itemId, value }
  );

export async function uploadPhoto(api: Api) {
  const bytes = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const { url } = await api.createUpload({
    file: { name: 'a.jpg', contentType: 'image/jpeg', bytes },
  });
  return { url, id: url.split('/').at(-1)! };
}

/** A school on 1 March 2027, with an inspection and its matching self-check: a and b in "room", c in "talk", all out of 10. */
export async function setUpQuality(options?: Parameters<typeof setUp>[0]) {
  const school = await setUp(options);
  const { kindergartenId, classId: sunflower } = school;
  const { api } = school.principal;
  const addTemplate = (kind: TemplateKind, shape: Parameters<typeof dimensionsOf>[0]) =>
    api.createQualityTemplate({
      kindergartenId,
      name: `Our ${kind}`,
      kind,
      dimensions: dimensionsOf(shape),
    });
  const shape = { room: { a: 10, b: 10 }, talk: { c: 10 } };
  const visit = await addTemplate('inspection', shape);
  const selfCheck = await addTemplate('selfcheck', shape);

  type Where = { classId?: string; template?: QualityTemplate; on?: string };
  const draft = (marks: Marks, { classId = sunflower, template = visit }: Where = {}) =>
    api.createQualityRecord({ templateId: template.id, classId, scores: scoresOf(marks) });
  const submit = async (marks: Marks, where: Where = {}) =>
    api.submitQualityRecord({ id: (await draft(marks, where)).id, completedOn: where.on });
  const rescore = async (id: string, marks: Marks, completedOn?: string) => {
    await api.reopenQualityRecord({ id });
    await api.updateQualityRecord({ id, scores: scoresOf(marks), completedOn });
    return api.submitQualityRecord({ id });
  };
  const dashboard = (filter: Partial<Parameters<Api['getQualityDashboard']>[0]> = {}) =>
    api.getQualityDashboard({ kindergartenId, templateId: visit.id, ...filter });
  const actions = async (filter: Partial<Parameters<Api['listActionItems']>[0]> = {}) =>
    (await api.listActionItems({ kindergartenId, ...filter })).items;
  return {
    ...school,
    api,
    visit,
    selfCheck,
    addTemplate,
    draft,
    submit,
    rescore,
    dashboard,
    actions,
  };
}
