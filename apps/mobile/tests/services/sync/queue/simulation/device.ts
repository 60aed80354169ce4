import { randomUUID } from 'node:crypto';

import { draftKey, type DraftTarget, type ScoredDraft } from '@/services/sync/queue/draft';
import { DraftStore } from '@/services/sync/queue/draft-store';
import type { Reply } from '@/services/sync/queue/ports';
import { Sender } from '@/services/sync/queue/sender';
import { contentOf, storedContent } from '@/services/sync/queue/view';
import { ApiError, apiOver } from '@sprout/core';

import type { Scheduler } from './scheduler';

/** Carries a request to the server. */
export type Deliver = (name: string, input, options: object) => Promise<unknown>;

/** What outlasts a restart, and what the tabs of one browser share. */
export class Device {
  readonly disk = new Map<string, string>();
  readonly photos = new Set<string>();
  readonly tabs: Tab[] = [];

  constructor(
    readonly name: string,
    readonly deliver: Deliver
  ) {}
}

/** A running app: the real queue, on a storage and a network that fail. */
export class Tab {
  store: DraftStore;
  sender: Sender;
  isLoaded = false;
  /** The stored drafts could not be read at the start, and have not been since. */
  isBlind = true;
  /** The cache's copies of the server's records. */
  readonly copies = new Map();
  private life = {};

  constructor(
    readonly device: Device,
    private readonly scheduler: Scheduler
  ) {
    device.tabs.push(this);
    this.restart();
  }

  /** As when the system kills the app: nothing under way gets to finish. */
  restart() {
    const { scheduler, device } = this;
    scheduler.dropEventsOf(this.life);
    const life = (this.life = {});
    const clock = {
      now: () => scheduler.now,
      after: (ms, task) => this.whileAlive(life, task, ms),
    };
    const onDisk = async <T>(work: () => T) => {
      await new Promise<void>(resolve => this.whileAlive(life, resolve));
      if (scheduler.mishap(0.12)) throw new Error('Storage failed');
      const result = work();
      await new Promise<void>(resolve => this.whileAlive(life, resolve));
      return result;
    };

    this.store = new DraftStore({
      prefix: '',
      clock,
      makeRoom: async () => undefined,
      onStored: key => this.tellOtherTabs(tab => void tab.store.reread(key)),
      storage: {
        read: async () => {
          const found = await onDisk(() => [...device.disk]);
          this.isBlind = false;
          return found;
        },
        update: (key, replace) =>
          onDisk(() => {
            const text = replace(device.disk.get(key) ?? null);
            if (text === null) device.disk.delete(key);
            else device.disk.set(key, text);
          }),
      },
    });
    this.sender = new Sender(this.store, {
      clock,
      newId: randomUUID,
      isOnline: () => true,
      onDelay: () => undefined,
      apiAs: () => apiOver((name, input, options) => this.request(life, name, input, options)),
      photos: {
        addressOf: async id => (device.photos.has(id) ? id : null),
        remove: async id => void device.photos.delete(id),
      },
      onReply: reply => {
        this.remember(reply);
        this.tellOtherTabs(tab => tab.remember(reply));
      },
    });
    this.isLoaded = false;
    this.isBlind = true;
    void this.store.load().then(() => (this.isLoaded = true));
  }

  shown(target: DraftTarget) {
    const copy = this.copies.get(draftKey(target));
    return contentOf(storedContent(copy ?? null), this.store.get(draftKey(target)) as ScoredDraft);
  }

  private whileAlive(life: object, task: () => void, delay = 0) {
    return life === this.life ? this.scheduler.later(life, task, delay) : () => undefined;
  }

  private remember({ target, assessment, record }: Reply) {
    if (assessment ?? record) this.copies.set(draftKey(target), assessment ?? record);
  }

  private tellOtherTabs(tell: (tab: Tab) => void) {
    for (const tab of this.device.tabs) {
      if (tab !== this) this.scheduler.later(tab.life, () => tell(tab));
    }
  }

  private request(life: object, name: string, input: unknown, options: object) {
    const { scheduler, device } = this;
    const deliver = () => device.deliver(name, input, options);
    const deliverLate = () =>
      scheduler.later(null, () => deliver().catch(() => undefined), scheduler.random() * 20_000);

    return new Promise((resolve, reject) => {
      const fail = code => this.whileAlive(life, () => reject(new ApiError(code, code)));
      const fate = scheduler.mishap(0.4)
        ? scheduler.pick(['dropped', 'delayed', 'repeated', 'reply lost', 'failed', '401'])
        : 'answered';
      scheduler.trace.push(`${device.name} ${name} ${JSON.stringify(input)}: ${fate}`);
      if (fate === 'delayed' || fate === 'repeated') deliverLate();
      if (fate === 'dropped') return fail('unreachable');
      if (fate === 'delayed') return fail('timeout');
      if (fate === 'failed') return fail('server_error');
      if (fate === '401') return fail('unauthenticated');

      scheduler.later(null, async () => {
        const reply = await deliver().then(
          answer => () => resolve(answer),
          error => () => reject(error)
        );
        if (fate === 'reply lost') fail(scheduler.pick(['unreachable', 'server_error']));
        else this.whileAlive(life, reply);
      });
    });
  }
}
