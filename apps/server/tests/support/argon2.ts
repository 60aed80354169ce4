// What tests import as `@node-rs/argon2`: the real one, except that the password which every
// made-up person has is hashed only once.
import * as argon2 from '@node-rs/argon2/index.js';

import { PASSWORD } from './people';

/** Each hash that was made or checked, by its algorithm and costs. */
export const work: string[] = [];
const note = (hashed: string) => (work.push(hashed.split('$').slice(1, 4).join(' ')), hashed);

let usual: Promise<string> | undefined;

export function hash(password: string, options: argon2.Options) {
  const make = () => argon2.hash(password, options).then(note);
  return password === PASSWORD ? (usual ??= make()) : make();
}

export const verify = (hashed: string, password: string) => argon2.verify(note(hashed), password);
