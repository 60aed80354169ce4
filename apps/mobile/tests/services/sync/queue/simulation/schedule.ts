import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { draftKey, type DraftTarget } from '@/services/sync/queue/draft';
import { ApiError } from '@sprout/core';
import { createBackend, createSchool } from '@sprout/server/testing';

import { Device, Tab } from './device';
import { Ledger, storedDrafts } from './ledger';
import { Scheduler } from './scheduler';
import { LINES, User } from './user';
import { assertNothingLost, assertSubmitCameLast, assertSubmitWasSeen } from './verdict';

const ACTIONS = 36;
const TERM = { term: 'Spring', termId: randomUUID() };

/** A server with two teachers of one class, a framework and a self-check, for many schedules. */
export async function createStage() {
  const backend = await createBackend();
  const school = await createSchool(backend);
  const { kindergartenId, classId, principal } = school;
  const colleague = await school.addMember('teacher', 'Cleo Colleague', { classId });
  const lines = LINES.map(id => ({ id, text: id, maxScore: 100 }));
  const framework = await principal.api.createFramework({
    kindergartenId,
    name: 'Short',
    domains: [{ name: 'All', indicators: lines }],
  });
  const template = await principal.api.createQualityTemplate({
    kindergartenId,
    name: 'Short',
    kind: 'selfcheck',
    dimensions: [{ name: 'All', items: lines }],
  });
  const picture = { width: 1, height: 1, channels: 3 as const, background: 'green' };
  const bytes = await sharp({ create: picture }).jpeg().toBuffer();
  return { ...school, backend, colleague, framework, template, bytes };
}

type Stage = Awaited<ReturnType<typeof createStage>>;

async function play(stage: Stage, scheduler: Scheduler) {
  const { kindergartenId, classId, principal, teacher, colleague, bytes } = stage;
  const { id: childId } = await stage.addChild(classId, 'Sam');
  const recordId = randomUUID();
  const common = { classId, version: 1, label: '' };
  const targets: DraftTarget[] = [
    { kind: 'assessment', childId, frameworkId: stage.framework.id, ...TERM, ...common },
    { kind: 'quality', recordId, templateId: stage.template.id, ...common },
  ];
  const [assessmentKey, qualityKey] = targets.map(draftKey);
  const ledger = new Ledger();
  const records = new Map();
  const uploads = new Map<string, Set<string>>();

  async function inspect(device: Device, name: string) {
    const isQuality = name.includes('Quality');
    const key = isQuality ? qualityKey : assessmentKey;
    const record = isQuality
      ? await principal.api.getQualityRecord({ id: recordId })
      : (await principal.api.listAssessments({ childId })).items[0];
    ledger.observe(device, key, record, LINES);
    if (record.status === 'submitted' && records.get(key).status === 'draft') {
      assertSubmitCameLast(ledger, users, device, key);
      assertSubmitWasSeen(users, device, key, record);
    }
    records.set(key, record);
  }

  let broken: unknown;
  function deviceOf(name: string, { api }: Stage['teacher']) {
    const device = new Device(name, async (operation, input, options) => {
      const file = input.file && { name: 'photo.jpg', contentType: 'image/jpeg', bytes };
      try {
        const answer = await api[operation](file ? { file } : input, options);
        if (file)
          uploads.set(input.file.uri, (uploads.get(input.file.uri) ?? new Set()).add(answer.url));
        else if (operation !== 'createObservation') await inspect(device, operation);
        return answer;
      } catch (error) {
        // The queue would take a failed check, or a crash of the server, for a reason to retry.
        if (!(error instanceof ApiError)) broken ??= error;
        throw error;
      }
    });
    return device;
  }

  const first = deviceOf('first', teacher);
  const pairing = scheduler.pick(['two teachers', 'one teacher', 'two tabs']);
  const second = deviceOf('second', pairing === 'two teachers' ? colleague : teacher);
  const devices = pairing === 'two tabs' ? [first, first, second] : [first, second];
  const world = { scheduler, ledger, kindergartenId, childId };
  const users = devices.map(device => {
    const shared = device === first || pairing !== 'two teachers';
    return new User(new Tab(device, scheduler), shared ? targets : targets.slice(0, 1), world);
  });
  const step = async () => {
    const more = await scheduler.step();
    if (broken) throw broken;
    return more;
  };

  const pace = scheduler.pick([2, 8, 30]);
  for (let action = 0; action < ACTIONS; action++) {
    const user = scheduler.pick(users);
    if (scheduler.mishap(0.4)) records.forEach((record, key) => user.tab.copies.set(key, record));
    if (user.tab.isLoaded) user.act();
    for (let steps = scheduler.random() * pace; steps > 0; steps--) await step();
    if (scheduler.mishap(0.08)) {
      scheduler.trace.push(`${user.tab.device.name} restarts`);
      user.tab.restart();
    }
  }

  scheduler.stormy = false;
  for (let steps = 0; await step(); steps++) assert(steps < 10_000, 'The queue never came to rest');
  const { items: observations } = await principal.api.listObservations({ childId });
  assertNothingLost({ ledger, users, records, observations, uploads });

  const left = [first, second].flatMap(device => [...storedDrafts(device).values()]);
  return {
    taps: ledger.taps.length,
    observations: observations.length,
    photos: uploads.size,
    submitted: [...records.values()].filter(record => record.status === 'submitted').length,
    conflicts: left.filter(draft => draft.kind === 'scored' && draft.conflicts.length > 0).length,
    stoppedSubmits: left.filter(draft => draft.refusal?.code === 'unseen').length,
    refusals: left.filter(draft => draft.refusal).length,
  };
}

/** Plays one seed, and answers how much of each kind happened in it. */
export async function runSchedule(stage: Stage, seed: number) {
  // Spread out, since neighbouring states of the generator begin alike.
  const scheduler = new Scheduler(Math.imul(seed, 2654435761));
  try {
    return await play(stage, scheduler);
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${cause.message}\n${scheduler.trace.join('\n')}`, { cause });
  }
}
