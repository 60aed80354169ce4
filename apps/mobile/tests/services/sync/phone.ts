import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

import { resetServices, startServices } from '@/services/lifecycle';
import { localPhoto } from '@/services/photos/local-photo';
import { photoStore } from '@/services/photos/photo-store';
import { signIn } from '@/services/session';
import { setOffline } from '@/store/connection';
import { newId } from '@/utils/ids';
import { createBackend, createSchool, PASSWORD } from '@sprout/server/testing';

import { connectAppTo, PHONE_ADDRESS } from '../../support/in-memory-api';
import { addShortFramework } from '../../support/short-framework';

let stop = () => {};
let closeBackend = async () => {};

/** Closes the app if it is open, and opens it on what the device holds. */
export async function restartApp() {
  stop();
  await resetServices();
  await new Promise<void>(ready => (stop = startServices(ready)));
}

afterEach(async () => {
  stop();
  await resetServices();
  await closeBackend();
  await AsyncStorage.clear();
  for (const { id } of await photoStore.list()) await photoStore.remove(id);
});

export const signInAs = ({ phoneOrEmail }: { phoneOrEmail: string }) =>
  signIn({ phoneOrEmail, password: PASSWORD });

/** The app's services without its screens, signed in as the teacher of a small school. */
export async function teachersPhone() {
  const backend = await createBackend();
  closeBackend = backend.close;
  const school = await createSchool(backend);
  const { childId, principal } = school;
  const assessing = await addShortFramework(school);
  connectAppTo(backend);
  await restartApp();
  await signInAs(school.teacher);

  return {
    ...school,
    backend,
    ...assessing,
    assessment: async () => (await principal.api.listAssessments({ childId })).items[0],
    loseSignal() {
      backend.addFault({ from: PHONE_ADDRESS, fail: 'unreachable' });
      setOffline(true);
    },
    regainSignal() {
      backend.clearFaults();
      setOffline(false);
    },
  };
}

export async function takePhoto() {
  const id = newId();
  const picture = { width: 4, height: 3, channels: 3 as const, background: 'green' };
  const file = new File(Paths.cache, `${id}.jpg`);
  file.create();
  file.write(new Uint8Array(await sharp({ create: picture }).jpeg().toBuffer()));
  await photoStore.keep(id, file.uri);
  return localPhoto(id);
}

export const storedValues = async (prefix = '') =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).filter(([key]) =>
    key.startsWith(prefix)
  );
