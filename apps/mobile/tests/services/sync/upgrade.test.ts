// The fixture is what Sprout 0.1.0 stored on a teacher's phone, for made-up children. It is never
// made again. Its ids and its day are swapped for those of this test's school.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { localIdOf } from '@/services/photos/local-photo';
import { ownDrafts, viewOf } from '@/services/sync/draft-views';
import { useQueueSummary } from '@/store/queue';
import { todayOf, useSession } from '@/store/session';

import released from './fixtures/0.1.0.json';
import { restartApp, takePhoto, teachersPhone } from './phone';

test('the drafts and saved scores that 0.1.0 stored open whole, and are sent', async () => {
  const phone = await teachersPhone();
  const { kindergartenId, classId, childId, target, place } = phone;
  const { api } = phone.principal;
  const [ben, cleo] = [
    await phone.addChild(classId, 'Ben K.'),
    await phone.addChild(classId, 'Cleo M.'),
  ];
  const template = await api.createQualityTemplate({
    kindergartenId,
    name: 'Weekly',
    kind: 'selfcheck',
    dimensions: [{ name: 'Room', items: [{ id: 'tidy', text: 'Tidy', maxScore: 10 }] }],
  });
  const bens = await api.createAssessment({ ...place, childId: ben.id, comment: 'Theirs' });
  const session = useSession.getState();
  const names: typeof released.names = {
    ...{ token: session.token, userId: session.user.id, membershipId: session.activeId },
    ...{ kindergartenId, classId, childId, benId: ben.id, cleoId: cleo.id },
    ...{ frameworkId: target.frameworkId, termId: target.termId, templateId: template.id },
    ...{ bensAssessmentId: bens.id, today: todayOf(session) },
  };
  let stored = JSON.stringify(released.stored);
  for (const [name, old] of Object.entries(released.names))
    stored = stored.replaceAll(old, names[name]);
  for (const photo of stored.match(/local:[\w-]+/g))
    stored = stored.replaceAll(localIdOf(photo), localIdOf(await takePhoto()));

  phone.loseSignal();
  await restartApp();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(JSON.parse(stored)));
  await restartApp();

  expect(viewOf({ ...target, childId: cleo.id }).entries.get('a').mark).toBe(3);
  expect(useQueueSummary.getState()).toMatchObject({ unsent: 5, attention: 1 });

  phone.regainSignal();
  await waitFor(() => expect(useQueueSummary.getState().unsent).toBe(2));
  expect(ownDrafts()).toMatchObject([
    { conflicts: [{ field: 'comment', stored: 'Theirs', sent: 'Mine' }] },
    { content: { text: 'Half written' }, finished: false },
  ]);
  expect(await phone.assessment()).toMatchObject({
    status: 'submitted',
    comment: '很好',
    scores: [{ value: 4, note: 'Shared the blocks' }, { value: 5 }],
  });
  const [, recordId] = /quality\/([\w-]+)/.exec(stored);
  expect(await api.getQualityRecord({ id: recordId })).toMatchObject({
    status: 'submitted',
    scores: [{ value: 5, photoUrls: [expect.any(String)] }],
  });
  expect((await api.listObservations({ childId })).items).toMatchObject([
    { text: 'Built a tower', photoUrls: [expect.any(String)] },
  ]);
});
