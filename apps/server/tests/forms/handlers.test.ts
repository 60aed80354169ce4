import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DEFAULT_LEVELS, itemCountOf } from '@sprout/core';

import { createSchool } from '../support';
import { refusal, setUp, statusOf } from '../support/vitest';

const item = (text, maxScore = 10) => ({ text, maxScore });
const csv = text => ({ name: 'list.csv', contentType: 'text/csv', bytes: Buffer.from(text) });

async function withTemplate() {
  const school = await setUp();
  const { api } = school.principal;
  const create = (dimensions, more = {}) =>
    api.createQualityTemplate({
      kindergartenId: school.kindergartenId,
      name: 'Visit',
      kind: 'inspection',
      dimensions,
      ...more,
    });
  const template = await create([{ name: 'Safety', items: [item('A'), item('B')] }]);
  return { ...school, api, create, template };
}

describe('a new kindergarten', () => {
  it('has a framework for each age band, with the same domains', async () => {
    const { parent, kindergartenId } = await setUp();
    const { items } = await parent.api.listFrameworks({ kindergartenId });
    expect(items.map(framework => framework.ageBand)).toEqual(['small', 'middle', 'large']);
    for (const { domains, description, levels } of items) {
      expect(domains.map(domain => domain.id)).toEqual([
        'health',
        'language',
        'social',
        'thinking',
        'arts',
      ]);
      expect(description).toContain('not a validated or diagnostic test');
      expect(levels).toEqual(DEFAULT_LEVELS);
    }
    const indicators = items.flatMap(({ domains }) => domains.flatMap(domain => domain.indicators));
    expect(new Set(indicators.map(indicator => indicator.id)).size).toBe(60);
    for (const { levels, atHome } of indicators) {
      expect(new Set(levels).size).toBe(5);
      expect(levels[0]).not.toMatch(/^not? /i);
      expect(atHome).toBeTruthy();
    }
  });

  it('has an inspection, its matching self-check and a weekly check, all fit to be copied', async () => {
    const { principal, kindergartenId } = await setUp();
    const { items } = await principal.api.listQualityTemplates({ kindergartenId });
    expect(items.map(({ kind, dimensions }) => [kind, itemCountOf(dimensions)])).toEqual([
      ['inspection', 30],
      ['selfcheck', 30],
      ['selfcheck', 10],
    ]);
    expect(
      items.map(
        ({ dimensions }) =>
          dimensions.flatMap(each => each.items).filter(each => each.critical).length
      )
    ).toEqual([5, 5, 3]);
    expect(items[1].dimensions).toEqual(items[0].dimensions);
    for (const starter of items) {
      const copy = await principal.api.createQualityTemplate({ ...starter, id: undefined });
      expect(copy).toEqual({ ...starter, id: copy.id });
    }
  });
});

describe('versions', () => {
  it('holds how often to visit outside them, and a critical mark inside', async () => {
    const { api, template } = await withTemplate();
    const { id, dimensions } = template;
    expect(await api.updateQualityTemplate({ id, visitEvery: 'month' })).toEqual({
      ...template,
      visitEvery: 'month',
    });
    dimensions[0].items[0].critical = true;
    expect(await api.updateQualityTemplate({ id, dimensions })).toMatchObject({
      version: 2,
      dimensions,
      visitEvery: 'month',
    });
    const first = await api.getQualityTemplate({ id, version: 1 });
    expect([first.visitEvery, first.dimensions[0].items[0].critical]).toEqual(['month', undefined]);
    expect((await api.updateQualityTemplate({ id, visitEvery: null })).visitEvery).toBeNull();
  });

  it('keeps every version readable, and every id that was sent back', async () => {
    const { api, create } = await withTemplate();
    const edit = fc.record(
      {
        name: fc.constantFrom('Visit', 'Tour'),
        archived: fc.boolean(),
        add: fc.boolean(),
        drop: fc.boolean(),
      },
      { requiredKeys: [] }
    );
    await fc.assert(
      fc.asyncProperty(fc.array(edit, { maxLength: 6 }), async edits => {
        let now = await create([{ name: 'Safety', items: [item('A'), item('B')] }]);
        const history = [now];
        for (const { add, drop, ...fields } of edits) {
          const [dimension] = now.dimensions;
          const kept = dimension.items.slice(drop && dimension.items.length > 1 ? 1 : 0);
          const items = add ? [...kept, item('New')] : kept;
          const differs =
            add || kept.length < dimension.items.length || (fields.name ?? now.name) !== now.name;
          const next = await api.updateQualityTemplate({
            id: now.id,
            ...fields,
            dimensions: [{ ...dimension, items }],
          });

          expect(next).toMatchObject({
            ...now,
            ...fields,
            version: now.version + Number(differs),
            dimensions: [{ ...dimension, items }],
          });
          if (differs) history.push(next);
          now = next;
        }
        for (const past of history) {
          expect(await api.getQualityTemplate({ id: now.id, version: past.version })).toEqual({
            ...past,
            archived: now.archived,
          });
        }
        expect(
          await statusOf(api.getQualityTemplate({ id: now.id, version: now.version + 1 }))
        ).toBe(404);
      }),
      { numRuns: 25 }
    );
  });

  it('changes only the fields of a framework that are named', async () => {
    const { principal, kindergartenId } = await setUp();
    const [starter] = (await principal.api.listFrameworks({ kindergartenId })).items;
    const levels = ['a', 'b', 'c', 'd', 'e'];
    await principal.api.updateFramework({ id: starter.id, levels });
    expect(await principal.api.updateFramework({ id: starter.id, ageBand: null })).toEqual({
      ...starter,
      levels,
      ageBand: null,
      version: 3,
    });
  });

  it('gives each of several simultaneous edits a version of its own', async () => {
    const { api, template } = await withTemplate();
    const saved = await Promise.all(
      [...'abcde'].map(name => api.updateQualityTemplate({ id: template.id, name }))
    );
    expect(saved.map(({ version }) => version).sort()).toEqual([2, 3, 4, 5, 6]);
  });

  it('refuses an edit that began before the latest version, unless it says the same', async () => {
    const { api, template } = await withTemplate();
    const rename = name => api.updateQualityTemplate({ id: template.id, name, versionWas: 1 });
    await rename('First');
    expect(await statusOf(rename('Second'))).toBe(409);
    expect(await rename('First')).toMatchObject({ name: 'First', version: 2 });
  });
});

describe('a template', () => {
  it('is listed at its latest version, archived or not as asked', async () => {
    const { api, template, kindergartenId } = await withTemplate();
    const archived = await api.updateQualityTemplate({
      id: template.id,
      name: 'Old',
      archived: true,
    });
    const list = async filter =>
      (await api.listQualityTemplates({ kindergartenId, ...filter })).items;
    expect(await list({ archived: true })).toEqual([archived]);
    expect(await list({ archived: false })).toHaveLength(3);
    const { nextCursor } = await api.listQualityTemplates({ kindergartenId, limit: 3 });
    expect(await list({ cursor: nextCursor })).toEqual([archived]);
  });

  it('changes its kind only while it is unused', async () => {
    const { api, template, classId } = await withTemplate();
    const { id } = template;
    expect(await api.updateQualityTemplate({ id, kind: 'selfcheck' })).toMatchObject({
      kind: 'selfcheck',
    });
    await api.createQualityRecord({ templateId: id, classId });
    expect(await statusOf(api.updateQualityTemplate({ id, kind: 'inspection' }))).toBe(409);
  });

  it('is owed no checks for the time that it was archived', async () => {
    const { backend, api, create, classId, kindergartenId } = await withTemplate();
    const { id } = await create([{ name: 'A', items: [item('x')] }], { kind: 'selfcheck' });
    await api.createAssignment({
      templateId: id,
      classIds: [classId],
      firstDueOn: '2027-03-02',
      repeat: 'weekly',
    });
    backend.setTime('2027-03-10T08:00:00Z');
    await api.updateQualityTemplate({ id, archived: true });
    backend.setTime('2027-04-01T08:00:00Z');
    await api.updateQualityTemplate({ id, archived: false });

    const { items } = await api.listQualityRecords({ kindergartenId });
    expect(items.map(record => record.dueOn).sort()).toEqual([
      '2027-03-02',
      '2027-03-09',
      '2027-04-06',
    ]);
  });

  it('is stored once when its create is repeated', async () => {
    const { create } = await withTemplate();
    const id = randomUUID();
    const first = await create([{ name: 'A', items: [item('x')] }], { id });
    expect(await create([{ name: 'B', items: [item('y')] }], { id })).toEqual(first);
  });

  it('needs unique ids and at most 500 items in all', async () => {
    const { create } = await withTemplate();
    const twice = await refusal(
      create([...'AB'].map(name => ({ name, items: [{ ...item(name), id: 'same' }] })))
    );
    expect(twice.details.fields).toEqual({
      'dimensions.1.items.0.id': 'Already used in this form',
    });

    const sized = (...counts) =>
      counts.map((count, at) => ({ name: `D${at}`, items: Array(count).fill(item('x')) }));
    expect(itemCountOf((await create(sized(250, 250))).dimensions)).toBe(500);
    expect((await refusal(create(sized(250, 251)))).message).toContain('At most 500 items');
  });

  it('is read by staff, changed by the principal, and is no framework', async () => {
    const { backend, api, template, teacher, parent } = await withTemplate();
    const { id } = template;
    const stranger = (await createSchool(backend)).principal;
    expect(await teacher.api.getQualityTemplate({ id })).toEqual(template);
    expect(await statusOf(teacher.api.updateQualityTemplate({ id, name: 'Mine' }))).toBe(403);
    expect(await statusOf(teacher.api.importQualityTemplate({ file: csv('') }))).toBe(403);
    expect(await statusOf(parent.api.exportQualityTemplate({ id }))).toBe(403);
    expect(await statusOf(stranger.api.getQualityTemplate({ id }))).toBe(403);
    expect(await statusOf(api.getFramework({ id }))).toBe(404);
    expect(await statusOf(api.updateFramework({ id, name: 'Mixed' }))).toBe(404);
  });
});

it('lists long forms in shorter pages, and all of them', async () => {
  const { api, create, kindergartenId } = await withTemplate();
  const items = Array.from({ length: 90 }, () => item('x'.repeat(10_000)));
  for (let count = 0; count < 3; count++) await create([{ name: 'Long', items }]);
  const first = await api.listQualityTemplates({ kindergartenId });
  const rest = await api.listQualityTemplates({ kindergartenId, cursor: first.nextCursor });
  expect([first.items.length, rest.items.length, rest.nextCursor]).toEqual([6, 1, null]);
});

it('takes only the kindergarten’s own areas for a checklist', async () => {
  const { api, template, kindergartenId, classId } = await withTemplate();
  const kitchen = await api.createArea({ kindergartenId, name: 'Kitchen' });
  const update = areaIds => api.updateQualityTemplate({ id: template.id, areaIds });
  expect(await update([kitchen.id])).toMatchObject({ version: 1, areaIds: [kitchen.id] });
  expect(await statusOf(update([classId]))).toBe(404);
});

describe('files', () => {
  it('previews an export as what can be saved, and stores nothing', async () => {
    const { principal, kindergartenId } = await setUp();
    const { api } = principal;
    const before = await api.listFrameworks({ kindergartenId });
    const [starter] = before.items;
    const file = await api.exportFramework({ id: starter.id });
    const { domains } = await api.importFramework({ file });

    const wording = list => JSON.stringify(list, ['name', 'indicators', 'text', 'guidance']);
    expect(file.name).toBe('Growing at 3–4.xlsx');
    expect(wording(domains)).toBe(wording(starter.domains));
    expect(await api.listFrameworks({ kindergartenId })).toEqual(before);
    expect(await api.createFramework({ kindergartenId, name: 'Ours', domains })).toMatchObject({
      domains,
    });
  });

  it('exports an earlier version', async () => {
    const { api, template } = await withTemplate();
    await api.updateQualityTemplate({
      id: template.id,
      dimensions: [{ name: 'Play', items: [item('C')] }],
    });
    const { bytes } = await api.exportQualityTemplate({
      id: template.id,
      version: 1,
      format: 'csv',
    });
    expect(Buffer.from(bytes).toString()).toBe(
      '\ufeffDimension,Item,Max score,Guidance\r\nSafety,A,10,\r\nSafety,B,10,\r\n'
    );
  });

  it('refuses a file over 2 MB', async () => {
    const { api } = await withTemplate();
    const file = csv('x'.repeat(2 * 1024 * 1024 + 1));
    expect(await refusal(api.importQualityTemplate({ file }))).toMatchObject({
      status: 413,
      message: expect.stringContaining('2 MB'),
    });
  });
});
