import type { Api, OperationName, Role } from '@sprout/core';

import type { Draft, Origin } from './draft';
import type { Answered } from './requests';
import type { PhotoStore } from '../../photos/local-photo';

// All that the queue needs of the world around it.

export interface QueueStorage {
  /** Every key that starts with `prefix`, with its text. */
  read(prefix: string): Promise<[key: string, text: string][]>;
  /** Reads and replaces one text with no other writer in between, in any tab. Null is no text. */
  update(key: string, replace: (text: string | null) => string | null): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Answers a function that cancels. */
  after(ms: number, task: () => void): () => void;
}

export interface StoragePorts {
  storage: QueueStorage;
  /** Keeps one account's drafts apart from another's. */
  prefix: string;
  clock: Clock;
  /** Asks the cache to give way to a draft that could not be stored. */
  makeRoom(): Promise<void>;
  onStored(key: string): void;
}

/** The server's last word on one request. */
export interface Reply extends Answered, Pick<Origin, 'kindergartenId' | 'role'> {
  target: Draft['target'];
  write: OperationName;
  refused: boolean;
}

export interface SendingPorts {
  clock: Clock;
  apiAs(role: Role): Api;
  photos: Pick<PhotoStore, 'addressOf' | 'remove'>;
  newId(): string;
  isOnline(): boolean;
  /** Called before the request leaves its draft, so that the screen never lacks its values. */
  onReply(reply: Reply): void;
  onDelay(): void;
}
