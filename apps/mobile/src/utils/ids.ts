import { getRandomValues } from 'expo-crypto';

const PATTERN = 'xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx';

/** A version 4 UUID. Browsers withhold `randomUUID` from a page served over plain HTTP. */
export const newId = (): string =>
  Array.from(getRandomValues(new Uint8Array(PATTERN.length)), (random, place) => {
    if (PATTERN[place] === 'x') return (random % 16).toString(16);
    return PATTERN[place] === 'v' ? (8 + (random % 4)).toString(16) : PATTERN[place];
  }).join('');
