import { randomUUID } from 'node:crypto';
import path from 'node:path';

import sharp from 'sharp';

import { withSprout } from './support/sprout';
import type { Person, VisitOptions } from './support/visit';
import { ROOT } from '../scripts/lib/process.js';

const SCALE = 1.5;
const SCORES = [4, 2];

// Makes the README's picture from the real app and the demo's made-up data.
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

  const screens: [Person, VisitOptions][] = [
    [principal, { path: 'quality' }],
    [principal, { path: `quality-records/${inspection.id}/score` }],
    [teacher, { path: `children/${draft.childId}/assess` }],
    [parent, { path: `reports/${reports[0]!.id}`, dark: true }],
  ];
  const files: string[] = [];
  for (const [person, options] of screens) {
    const visit = await sprout.open(person, { ...options, scale: SCALE });
    files.push(await visit.screenshot(`readme-${files.length}`));
  }
  await sharp(files, { join: { across: files.length, shim: 24, background: 'silver' } })
    .png({ palette: true })
    .toFile(path.join(ROOT, 'docs/images/screens.png'));
});
