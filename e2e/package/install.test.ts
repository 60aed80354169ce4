import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import sharp from 'sharp';
import { extractText } from 'unpdf';
import { expect, onTestFinished, test } from 'vitest';

import { prebuiltSqliteSettings } from './prebuilt-sqlite';
import released from '../../apps/server/tests/db/fixtures/0.1.0.json';
import { createSchool, PASSWORD, type School } from '../../apps/server/tests/support';
import { scratchFolder, sproutCommand } from '../../apps/server/tests/support/command';
import { ROOT } from '../../scripts/lib/process.js';
import { launchBrowser } from '../support/browser';
import { newVisit, type Person } from '../support/visit';

/** Runs npm as from a new shell, without what the npm and Vitest around this test have set. */
async function npm(args: string[], cwd: string, settings = {}) {
  const inherited = /^(npm_(package_|lifecycle_|config_local_prefix)|NODE_ENV|VITEST)/;
  const own = Object.entries(process.env).filter(([name]) => !inherited.test(name));
  const env = { ...Object.fromEntries(own), ...settings };
  return (await promisify(execFile)('npm', args, { cwd, env })).stdout;
}

const RELEASED_BACKUP = path.join(ROOT, 'apps/server/tests/db/fixtures/0.1.0.tar.gz');

const SOURCES = {
  async 'the tarball'() {
    const folder = await scratchFolder();
    await npm(['pack', '--pack-destination', folder], ROOT);
    return path.join(folder, (await readdir(folder))[0]);
  },
  // This one installs the last commit, whatever else is in the checkout.
  'a git URL': async () => `git+${pathToFileURL(path.resolve(ROOT))}`,
};

async function assessChild({ kindergartenId, classId, teacher, addChild }: School) {
  const child = await addChild(classId, '林小禾');
  const [framework] = (await teacher.api.listFrameworks({ kindergartenId })).items;
  const [term] = (await teacher.api.listTerms({ kindergartenId })).items;
  const scores = framework.domains.flatMap(domain =>
    domain.indicators.map(({ id }, index) => ({ indicatorId: id, value: 4 + (index % 2) }))
  );
  const draft = { childId: child.id, frameworkId: framework.id, term: term.name, scores };
  const { id } = await teacher.api.createAssessment(draft);
  return teacher.api.submitAssessment({ id });
}

async function inspectClass({ kindergartenId, classId, principal }: School) {
  const { items: templates } = await principal.api.listQualityTemplates({ kindergartenId });
  const template = templates.find(({ kind }) => kind === 'inspection')!;
  const scores = template.dimensions
    .flatMap(dimension => dimension.items)
    .map((item, index) => ({ itemId: item.id, value: index === 0 ? 0 : item.maxScore }));
  const { id } = await principal.api.createQualityRecord({
    templateId: template.id,
    classId,
    scores,
  });
  return principal.api.submitQualityRecord({ id });
}

/** The kindergarten in 0.1.0's backup, with its principal doing a teacher's work too. */
async function releasedSchool(server) {
  const { phoneOrEmail } = released.principal;
  const api = server.connect(await server.connect().login({ phoneOrEmail, password: PASSWORD }));
  const [{ kindergartenId }] = (await api.getMe({})).memberships;
  const { items } = await api.listClasses({ kindergartenId });
  return {
    kindergartenId,
    classId: items.find(({ name }) => name === 'Sunflower').id,
    principal: { api },
    teacher: { api },
    addChild: (classId, name) =>
      api.createChild({ classId, name, birthDate: '2022-03-01', sex: 'female' }),
  } as School;
}

async function uploadPhoto({ teacher }: School) {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } });
  const file = {
    name: 'leaf.jpg',
    contentType: 'image/jpeg',
    bytes: await picture.jpeg().toBuffer(),
  };
  return path.basename((await teacher.api.createUpload({ file })).url);
}

async function openInBrowser(url: string, person: Person, address: string) {
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const visit = await newVisit(browser, url, person);
  await visit.goto(address);
  return visit;
}

test.each(Object.entries(SOURCES))(
  '%s installs a sprout that does the main job',
  async (_, source) => {
    const folder = await scratchFolder();
    const settings = await prebuiltSqliteSettings(await scratchFolder());
    await npm(
      ['install', '--prefix', folder, '--prefer-offline', await source()],
      folder,
      settings
    );
    const { packages } = JSON.parse(await readFile(path.join(folder, 'package-lock.json'), 'utf8'));
    expect(Object.keys(packages).filter(name => /\/@?(expo|react|metro)\b/.test(name))).toEqual([]);

    const sprout = sproutCommand([path.join(folder, 'node_modules/.bin/sprout')], folder);
    const server = await sprout.serve('start');
    const school = await createSchool(server);
    const report = await assessChild(school);
    const pdf = await school.teacher.api.getReportPdf({ id: report.id });
    const photoId = await uploadPhoto(school);
    expect(report.domainScores[0].avg).toBe(4.5);
    expect((await extractText(new Uint8Array(pdf.bytes))).text[0]).toContain('林小禾');
    expect((await inspectClass(school)).actionItems).toMatchObject([{ status: 'open' }]);

    const visit = await openInBrowser(server.url, school.teacher, `reports/${report.id}`);
    await visit.see('4.5');
    expect(visit.faults).toEqual([]);

    expect(await sprout.run(['backup', 'saved.tar.gz'])).toMatchObject({ code: 0 });
    expect(await sprout.run(['restore', 'saved.tar.gz'], { DATA_DIR: 'new' })).toMatchObject({
      code: 0,
    });
    const restored = (await sprout.serve('start', { DATA_DIR: 'new' })).connect(school.teacher);
    expect(await restored.getReport({ id: report.id })).toMatchObject({
      domainScores: report.domainScores,
    });
    expect(await sharp((await restored.getUpload({ id: photoId })).bytes).metadata()).toMatchObject(
      { width: 8 }
    );

    const upgraded = { DATA_DIR: 'upgraded' };
    expect(await sprout.run(['restore', RELEASED_BACKUP], upgraded)).toMatchObject({ code: 0 });
    const old = await releasedSchool(await sprout.serve('start', upgraded));
    for (const { id } of [{ id: released.reportId }, await assessChild(old)])
      expect((await old.principal.api.getReportPdf({ id })).bytes.toString()).toMatch(/^%PDF/);
    expect((await inspectClass(old)).actionItems).toMatchObject([{ status: 'open' }]);
    const year = { kindergartenId: old.kindergartenId };
    expect((await old.principal.api.getQualityReportPdf(year)).bytes.toString()).toMatch(/^%PDF/);
  }
);
