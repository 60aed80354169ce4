import { randomUUID } from 'node:crypto';
import path from 'node:path';

import sharp from 'sharp';

import { withSprout } from './support/sprout';
import type { Person, Visit, VisitOptions } from './support/visit';
import { ROOT } from '../scripts/lib/process.js';

const SCALE = 1.5;
const SCORES = [4, 2];
const ROSTER =
  'Pupil,D.O.B.,Room,Allergies\nIda Berg,14/03/2023,Acorn,\nKofi Mensah,02/11/2022,,nuts\nLea Roth,31/02/2023,,';

type Shot = [Person | null, VisitOptions, prepare?: (visit: Visit) => Promise<unknown>];

async function chooseRoster(visit: Visit) {
  await visit.chooseFile('Choose a file', {
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(ROSTER),
  });
  await visit.see(/2 children to add/);
}

// Makes pictures for the README and the manual from the real app and the demo's made-up data.
await withSprout(async sprout => {
  const { kindergartenId, classes, principal, teacher, parent } = await sprout.seedDemo();
  const classId = classes[0]!.id;
  const templates = await principal.api.listQualityTemplates({ kindergartenId });
  const template = templates.items.find(each => each.kind === 'inspection')!;
  const inspection = await principal.api.createQualityRecord({
    id: randomUUID(),
    classId,
    templateId: template.id,
    scores: SCORES.map((value, at) => ({ itemId: template.dimensions[0]!.items[at]!.id, value })),
  });
  const assessments = await teacher.api.listAssessments({ classId });
  const draft = assessments.items.find(each => each.status === 'draft')!;
  const { items: reports } = await parent.api.listReports({ childId: classes[1]!.children[0]!.id });

  const visits = await principal.api.listQualityRecords({
    kindergartenId,
    templateId: template.id,
    status: 'submitted',
  });
  const scoring: Shot = [principal, { path: `quality-records/${inspection.id}/score` }];

  const pictures: Record<string, Shot[]> = {
    screens: [
      [principal, { path: 'quality' }],
      scoring,
      [teacher, { path: `children/${draft.childId}/assess` }],
      [parent, { path: `reports/${reports[0]!.id}`, dark: true }],
    ],
    inspections: [
      scoring,
      [principal, { path: `quality-records/${visits.items[0]!.id}` }],
      [principal, { path: 'quality?part=actions', dark: true }],
    ],
    forms: [
      [principal, { path: 'frameworks' }],
      [principal, { path: `editor/template?id=${template.id}`, dark: true }],
    ],
    'school-year': [
      [principal, { path: 'roster-import' }, chooseRoster],
      [principal, { path: 'move-up', dark: true }],
    ],
    accounts: [
      [null, {}],
      [teacher, { path: 'me', dark: true }],
    ],
  };
  for (const [name, shots] of Object.entries(pictures)) {
    const files: string[] = [];
    for (const [person, options, prepare] of shots) {
      const visit = await sprout.open(person, { ...options, scale: SCALE });
      await prepare?.(visit);
      files.push(await visit.screenshot(`${name}-${files.length}`));
    }
    await sprout.endVisits();
    await sharp(files, { join: { across: files.length, shim: 24, background: 'silver' } })
      .png({ palette: true })
      .toFile(path.join(ROOT, `docs/images/${name}.png`));
  }
});
