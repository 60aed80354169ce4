import { waitFor } from '@testing-library/react-native';

import { api } from '@/services/api';
import { currentCopy, heldCopy } from '@/services/photos/photo-copies';
import { copyStore } from '@/services/photos/photo-store';
import { withUploadedPhotos } from '@/services/photos/upload';
import { signOut } from '@/services/session';
import { wholeListQuery } from '@/services/sync/cache/queries';
import { queryClient } from '@/services/sync/query-client';
import { todayOf, useSession } from '@/store/session';

import { restartApp, takePhoto, teachersPhone } from '../sync/phone';

/** The teacher has looked at a timeline with one photo. */
async function withPhotoSeen() {
  const phone = await teachersPhone();
  const { childId } = phone;
  const note = {
    childId,
    text: 'Den',
    observedOn: todayOf(useSession.getState()),
    photoUrls: [await takePhoto()],
  };
  const { id, photoUrls } = await api.createObservation(await withUploadedPhotos(note));
  const loadTimeline = () =>
    queryClient.query({
      ...wholeListQuery(useSession.getState(), 'listObservations', { childId }),
      staleTime: 0,
    });
  await loadTimeline();
  expect(await currentCopy(photoUrls[0], 320)).not.toBeNull();
  return { ...phone, id, photo: photoUrls[0], loadTimeline };
}

const nothingHeld = () => waitFor(async () => expect(await copyStore.list()).toEqual([]));

test('a photo that was seen shows after a restart with no signal, and goes at sign-out', async () => {
  const { photo, loseSignal } = await withPhotoSeen();
  loseSignal();
  await restartApp();
  expect(await heldCopy(photo, 320)).not.toBeNull();

  await signOut();
  await nothingHeld();
});

test('it goes when the teacher loses the class', async () => {
  const { principal } = await withPhotoSeen();
  await principal.api.updateMembership({ id: useSession.getState().activeId, classIds: [] });
  await restartApp();
  await nothingHeld();
});

test('it goes once its observation has been taken down', async () => {
  const { principal, id, loadTimeline } = await withPhotoSeen();
  await principal.api.deleteObservation({ id });
  await loadTimeline();
  await restartApp();
  await nothingHeld();
});
