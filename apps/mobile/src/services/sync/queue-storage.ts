import AsyncStorage from '@react-native-async-storage/async-storage';

import { takingTurns } from '@/utils/in-turn';

import type { QueueStorage } from './queue/ports';

// A phone runs one copy of the app, so taking turns here makes each update whole.
const inTurn = takingTurns();

export const queueStorage: QueueStorage = {
  read: prefix =>
    inTurn(async () => {
      const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
      const pairs = await AsyncStorage.multiGet(keys);
      return pairs.flatMap(([key, text]) => (text === null ? [] : [[key, text]]));
    }),
  update: (key, replace) =>
    inTurn(async () => {
      const found = await AsyncStorage.getItem(key);
      const text = replace(found);
      if (text === found) return;
      await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
    }),
};
