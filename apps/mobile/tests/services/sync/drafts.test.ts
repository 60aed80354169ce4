import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { photoStore } from '@/services/photos/photo-store';
import { refreshMe, signOut } from '@/services/session';
import { scopeOf } from '@/services/sync/cache/keys';
import { ownDrafts, viewOf } from '@/services/sync/draft-views';
import {
  discardDraft,
  editEntry,
  editField,
  editObservation,
  retryDraft,
  saveObservation,
  submitDraft,
} from '@/services/sync/drafts';
import { cachedQueries } from '@/services/sync/query-client';
import { draftKey, type QualityTarget } from '@/services/sync/queue/draft';
import { markRead } from '@/services/sync/read-marks';
import { runningQueue } from '@/services/sync/running-queue';
import { useConnection } from '@/store/connection';
import { useOverlays } from '@/store/overlays';
import { useQueueSummary } from '@/store/queue';
import { todayOf, useSession } from '@/store/session';
import { newId } from '@/utils/ids';
import { dateIn, DAY_MS } from '@sprout/core';

import { restartApp, signInAs, storedValues, takePhoto, teachersPhone } from './phone';

const summary = () => useQueueSummary.getState();
const allSent = () => waitFor(() => expect(summary().unsent).toBe(0));
const held = () => waitFor(() => expect(summary().attention).toBe(1));
const saveState = (target, save) => waitFor(() => expect(viewOf(target).status.save).toBe(save));
const marks = ({ scores }) => scores.map(score => score.value);

async function queueObservation(childId: string, photoUrls: string[] = []) {
  const target = { kind: 'observation' as const, id: newId(), childId, label: 'Amara O.' };
  editObservation(target, { text: 'Built a tower', photoUrls });
  expect(await saveObservation(target)).toBe(true);
  return target;
}

async function selfCheckOn({ principal, kindergartenId, classId }): Promise<QualityTarget> {
  const { id: templateId } = await principal.api.createQualityTemplate({
    kindergartenId,
    name: 'Weekly',
    kind: 'selfcheck',
    dimensions: [{ name: 'Room', items: [{ id: 'tidy', text: 'Tidy', maxScore: 10 }] }],
  });
  return { kind: 'quality', recordId: newId(), templateId, classId, version: 1, label: 'Weekly' };
}

function fillStorage() {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('database or disk is full'));
  return () => setItem.mockImplementation(working);
}

test('taps and Submit made with no signal survive a restart, and arrive in order', async () => {
  const phone = await teachersPhone();
  phone.loseSignal();
  editEntry(phone.target, 'a', { mark: 2 });
  editEntry(phone.target, 'a', { mark: 4 });
  editEntry(phone.target, 'b', { mark: 5 });
  editField(phone.target, 'comment', '很好');
  submitDraft(phone.target);
  await saveState(phone.target, 'onDevice');

  await restartApp();
  expect(viewOf(phone.target)).toMatchObject({
    fields: { comment: '很好' },
    status: { submit: 'queued' },
  });
  phone.regainSignal();

  await waitFor(() => expect(viewOf(phone.target).status.submit).toBe('done'));
  const report = await phone.principal.api.getReport({ id: viewOf(phone.target).status.reportId });
  expect(report).toMatchObject({ comment: '很好', domainScores: [{ avg: 4.5 }] });
  await waitFor(async () => expect(await storedValues('sprout.queue')).toEqual([]));
});

test('a check is completed on the day of the tap on Submit, not of its arrival', async () => {
  const phone = await teachersPhone();
  const target = await selfCheckOn(phone);
  const tappedOn = todayOf(useSession.getState());
  phone.loseSignal();
  editEntry(target, 'tidy', { mark: 5, photoUrls: [await takePhoto()] });
  submitDraft(target);

  phone.backend.advance(3 * DAY_MS);
  phone.regainSignal();
  await allSent();

  expect(await phone.principal.api.getQualityRecord({ id: target.recordId })).toMatchObject({
    completedOn: tappedOn,
    scores: [{ value: 5, photoUrls: [expect.stringMatching(/^\/uploads\//)] }],
  });
  await waitFor(async () => expect(await photoStore.list()).toEqual([]));
});

test('an old draft leaves a finished assessment alone, is kept, and holds back nothing else', async () => {
  const phone = await teachersPhone();
  phone.loseSignal();
  editEntry(phone.target, 'a', { mark: 1, note: 'Typed with no signal' });
  await queueObservation(phone.childId);
  const scores = ['a', 'b'].map(indicatorId => ({ indicatorId, value: 5 }));
  const { id } = await phone.principal.api.createAssessment({ ...phone.place, scores });
  const report = await phone.principal.api.submitAssessment({ id });

  phone.regainSignal();
  await waitFor(() => expect(summary()).toMatchObject({ unsent: 1, attention: 1 }));

  expect(await phone.principal.api.getReport({ id: report.id })).toEqual(report);
  expect(ownDrafts()).toMatchObject([
    {
      refusal: { code: 'wrong_state' },
      pending: { edits: [{ to: { mark: 1, note: 'Typed with no signal' } }] },
    },
  ]);
});

test('an old draft that arrives just before a colleague’s Submit loses neither score nor note', async () => {
  const phone = await teachersPhone();
  phone.loseSignal();
  editEntry(phone.target, 'a', { mark: 1, note: 'Typed with no signal' });
  const scores = ['a', 'b'].map(indicatorId => ({ indicatorId, value: 5 }));
  const { id } = await phone.principal.api.createAssessment({ ...phone.place, scores });
  phone.regainSignal();
  await held();

  await phone.principal.api.submitAssessment({ id });
  await restartApp();
  await held();

  expect(ownDrafts()).toMatchObject([{ conflicts: [{ id: 'a', stored: 5, sent: 1 }] }]);
  expect((await phone.assessment()).scores).toMatchObject([
    { value: 5, note: 'Typed with no signal' },
    { value: 5 },
  ]);
});

test('a conflict learnt from a repeat is judged by what the server holds now', async () => {
  const phone = await teachersPhone();
  const { api } = phone.principal;
  await waitFor(async () =>
    expect((await storedValues()).join()).toContain(phone.place.frameworkId + '","term')
  );
  const { id } = await api.createAssessment({
    ...phone.place,
    scores: [{ indicatorId: 'a', value: 4 }],
  });
  phone.backend.addFault({ on: 'createAssessment', fail: 'server_error', afterEffect: true });
  editEntry(phone.target, 'a', { mark: 2 });
  await saveState(phone.target, 'onDevice');
  editEntry(phone.target, 'a', { mark: 4 });
  await api.updateAssessment({ id, scores: [{ indicatorId: 'a', value: 3 }] });

  phone.backend.clearFaults();
  await held();

  expect(ownDrafts()).toMatchObject([{ conflicts: [{ stored: 3, sent: 4 }] }]);
});

test('a check begun with signal can be found again without, until it is submitted', async () => {
  const phone = await teachersPhone();
  const target = await selfCheckOn(phone);
  const openChecks = () =>
    cachedQueries(scopeOf(useSession.getState()), 'listQualityRecords')[0]?.state.data;
  await waitFor(() => expect(openChecks()).toEqual([]));
  editEntry(target, 'tidy', { mark: 5 });
  await allSent();

  phone.loseSignal();
  await restartApp();
  expect(openChecks()).toMatchObject([{ id: target.recordId, scores: [{ value: 5 }] }]);

  submitDraft(target);
  phone.regainSignal();
  await allSent();
  expect(openChecks()).toEqual([]);
});

test('an observation with two photos outlasts a 500, a 401 and a restart, and is sent once', async () => {
  const phone = await teachersPhone();
  phone.backend.addFault({ on: 'createUpload', fail: 'server_error', afterEffect: true, times: 1 });
  phone.backend.addFault({ on: 'createUpload', fail: 'unauthenticated', times: 1 });
  await queueObservation(phone.childId, [await takePhoto(), await takePhoto()]);
  await waitFor(() => expect(useSession.getState().token).toBeNull());

  await restartApp();
  expect(await storedValues('sprout.queue')).toHaveLength(1);
  await signInAs(phone.teacher);

  await waitFor(async () => expect(await storedValues('sprout.queue')).toEqual([]));
  const { items } = await phone.principal.api.listObservations({ childId: phone.childId });
  expect(items.map(({ text, photoUrls }) => [text, photoUrls.length])).toEqual([
    ['Built a tower', 2],
  ]);
  expect(phone.backend.files.ids()).toHaveLength(2);
});

test('the next user sees and sends nothing of the last one’s', async () => {
  const phone = await teachersPhone();
  const teachersScope = scopeOf(useSession.getState());
  await waitFor(async () => expect((await storedValues()).join()).toContain('getClassSheet'));
  phone.loseSignal();
  await queueObservation(phone.childId, [await takePhoto()]);
  await takePhoto();

  const signedOut = signOut();
  expect(useOverlays.getState().question.title).toBe('1 draft not sent yet');
  useOverlays.getState().question.answer('confirm');
  await signedOut;
  await waitFor(async () => expect(await storedValues('sprout.cache')).toEqual([]));
  await waitFor(async () => expect(await photoStore.list()).toHaveLength(1));

  phone.regainSignal();
  await signInAs(phone.parent);
  await queueObservation(phone.childId);
  await allSent();
  await restartApp();

  expect(cachedQueries(teachersScope)).toEqual([]);
  expect(runningQueue().store.list()).toEqual([]);
  const { items } = await phone.principal.api.listObservations({ childId: phone.childId });
  expect(items.map(({ type }) => type)).toEqual(['home']);
});

test('a tap that cannot be stored is shown as such, is not sent, and is stored when it can be', async () => {
  const phone = await teachersPhone();
  const freeStorage = fillStorage();
  editEntry(phone.target, 'a', { mark: 3 });

  await saveState(phone.target, 'notStored');
  expect(summary().storageFailed).toBe(true);
  expect(viewOf(phone.target).entries.get('a').mark).toBe(3);
  expect(await phone.assessment()).toBeUndefined();

  freeStorage();
  await saveState(phone.target, 'saved');
  expect(marks(await phone.assessment())).toEqual([3]);
  expect(summary().storageFailed).toBe(false);
});

test('a draft in a newer format is reported and never written over', async () => {
  const phone = await teachersPhone();
  phone.loseSignal();
  editEntry(phone.target, 'a', { mark: 3 });
  await saveState(phone.target, 'onDevice');
  const [[key, text]] = await storedValues('sprout.queue');
  expect(JSON.parse(text).format).toBe(2);
  const newer = text.replace('"format":2', '"format":3');
  await AsyncStorage.setItem(key, newer);

  await restartApp();
  expect(summary().attention).toBe(1);
  editEntry(phone.target, 'b', { mark: 4 });
  await saveState(phone.target, 'notStored');
  expect(await AsyncStorage.getItem(key)).toBe(newer);

  await runningQueue().store.removeUnreadable(draftKey(phone.target));
  await saveState(phone.target, 'onDevice');
});

test('changes to a draft that was discarded elsewhere can start it anew', async () => {
  const phone = await teachersPhone();
  editEntry(phone.target, 'a', { mark: 3 });
  await allSent();
  await phone.principal.api.deleteAssessment({ id: (await phone.assessment()).id });

  editEntry(phone.target, 'b', { mark: 4 });
  await held();
  retryDraft(phone.target);
  await allSent();

  expect(marks(await phone.assessment())).toEqual([4]);
});

test('a photo whose upload has been cleared from the server is sent again', async () => {
  const phone = await teachersPhone();
  phone.backend.addFault({ on: 'createObservation', fail: 'bad_input', times: 1 });
  const photo = await takePhoto();
  const target = await queueObservation(phone.childId, [photo]);
  await held();
  expect(ownDrafts()).toMatchObject([{ content: { photoUrls: [photo] } }]);
  await phone.backend.services.database.write(db => db.deleteFrom('uploads').execute());

  retryDraft(target);
  await allSent();

  const { photoUrls } = await phone.principal.api.getObservation({ id: target.id });
  expect(photoUrls).toHaveLength(1);
});

test('a photo that is gone from the device is named, and the rest can go without it', async () => {
  const phone = await teachersPhone();
  const target = await queueObservation(phone.childId, ['local:gone', await takePhoto()]);
  await held();
  expect(ownDrafts()[0].refusal.photo).toBe('local:gone');

  retryDraft(target);
  await allSent();

  const { photoUrls } = await phone.principal.api.getObservation({ id: target.id });
  expect(photoUrls).toHaveLength(1);
});

test('discarding needs a connection only once the server has part of the draft', async () => {
  const phone = await teachersPhone();
  phone.loseSignal();
  editEntry(phone.target, 'a', { mark: 3 });
  await discardDraft(phone.target);
  expect(viewOf(phone.target).status.started).toBe(false);

  phone.regainSignal();
  editEntry(phone.target, 'a', { mark: 2 });
  await allSent();
  phone.loseSignal();
  editEntry(phone.target, 'b', { mark: 2 });
  await expect(discardDraft(phone.target)).rejects.toMatchObject({ code: 'unreachable' });
  expect(viewOf(phone.target).entries.size).toBe(2);

  phone.backend.clearFaults();
  await discardDraft(phone.target);
  expect(viewOf(phone.target).entries.size).toBe(0);
  expect(await phone.assessment()).toBeUndefined();
});

test('a notice read with no signal counts as read after a restart and a reconnect', async () => {
  const phone = await teachersPhone();
  const { kindergartenId, principal, parent } = phone;
  const { id } = await principal.api.createNotice({ kindergartenId, title: 'Zoo', body: 'Friday' });
  await signInAs(parent);
  phone.loseSignal();
  await markRead('markNoticeRead', { id });
  await restartApp();
  await waitFor(() => expect(useConnection.getState().offline).toBe(true));

  phone.regainSignal();
  await waitFor(async () => expect(await storedValues('sprout.read')).toEqual([]));
  expect((await principal.api.getNotice({ id })).readBy).toHaveLength(1);
});

test.each([
  ['ten years behind', -3650],
  ['a week ahead', 7],
])('on a device that is %s, a check gets the server’s day, with no signal too', async (_, days) => {
  const phone = await teachersPhone();
  const target = await selfCheckOn(phone);
  const { timeZone } = useSession.getState().memberships[0];
  // The server runs in this process, so it is moved back by as much as the device is moved on.
  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + days * DAY_MS);
  phone.backend.advance(-days * DAY_MS);
  await refreshMe();
  phone.loseSignal();
  await restartApp();
  editEntry(target, 'tidy', { mark: 9 });
  submitDraft(target);
  phone.regainSignal();
  await allSent();
  clock.mockRestore();

  const record = await phone.principal.api.getQualityRecord({ id: target.recordId });
  expect(record.completedOn).toBe(dateIn(timeZone, Date.parse(record.submittedAt)));
});

test('an unsaved note about a child who has changed class comes under Needs attention', async () => {
  const phone = await teachersPhone();
  const target = { kind: 'observation' as const, id: newId(), childId: phone.childId, label: '' };
  editObservation(target, { text: 'Half written' });
  await waitFor(async () => expect(await storedValues('sprout.queue')).toHaveLength(1));
  const { id: classId } = await phone.addClass('Maple');
  await phone.principal.api.updateChild({ id: phone.childId, classId });

  await restartApp();
  await held();

  expect(ownDrafts()).toMatchObject([
    { content: { text: 'Half written' }, refusal: { code: 'no_access' } },
  ]);
  await waitFor(async () =>
    expect((await storedValues('sprout.cache')).join()).not.toContain(phone.childId)
  );
});

test('one observation for several children, made with no signal, uploads its photo once', async () => {
  const phone = await teachersPhone();
  const ben = await phone.addChild(phone.classId, 'Ben');
  phone.loseSignal();
  const target = { kind: 'observation' as const, id: newId(), childId: phone.childId, label: '' };
  editObservation(target, { text: 'Den', otherChildIds: [ben.id], photoUrls: [await takePhoto()] });
  await saveObservation(target);
  await restartApp();
  phone.regainSignal();
  await allSent();

  for (const childId of [phone.childId, ben.id]) {
    const { items } = await phone.principal.api.listObservations({ childId });
    expect(items).toMatchObject([{ text: 'Den', photoUrls: [expect.any(String)] }]);
  }
  expect(phone.backend.files.ids()).toHaveLength(1);
});
