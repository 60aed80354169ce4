import { decodeDraft, type Draft, type DraftChange, encodeDraft } from './draft';
import type { StoragePorts } from './ports';
import { takingTurns } from '../../../utils/in-turn';
import { byteLength } from '../../../utils/stored-text';

const RETRY_MS = 3000;
/** Android would store a larger value, and then fail to read it. */
const VALUE_BYTES = 1_800_000;

interface Slot {
  /** As last read from the device or written to it. */
  text: string | null;
  stored: Draft | null;
  /** Shown already, and replayed on whatever the device holds when their turn comes. */
  unstored: DraftChange[];
  shown: Draft | null;
  failed: boolean;
}

const replay = (changes: DraftChange[], draft: Draft | null): Draft | null =>
  changes.reduce((state, change) => change(state), draft);

const isTooLarge = (text: string): boolean =>
  text.length * 3 > VALUE_BYTES && byteLength(text) > VALUE_BYTES;

const isUnreadable = ({ text, stored }: Slot): boolean => text !== null && stored === null;

/** One account's drafts, a stored value per record. A change shows at once and is never dropped. */
export class DraftStore {
  private readonly slots = new Map<string, Slot>();
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = takingTurns();
  private loadFailed = false;
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly ports: StoragePorts) {}

  get(key: string): Draft | null {
    return this.slots.get(key)?.shown ?? null;
  }

  /** Oldest first. */
  list(): Draft[] {
    const drafts = [...this.slots.values()].flatMap(slot => slot.shown ?? []);
    return drafts.sort((a, b) => a.createdAt - b.createdAt);
  }

  stateOf(key: string): 'stored' | 'storing' | 'failed' {
    const slot = this.slots.get(key);
    return slot?.failed ? 'failed' : slot?.unstored.length ? 'storing' : 'stored';
  }

  hasFailed(): boolean {
    return this.loadFailed || [...this.slots.values()].some(slot => slot.failed);
  }

  /** Values that are damaged or come from a newer app. They are never written over. */
  unreadableKeys(): string[] {
    return [...this.slots].filter(([, slot]) => isUnreadable(slot)).map(([key]) => key);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      const { storage, prefix } = this.ports;
      try {
        for (const [key, text] of await storage.read(prefix)) {
          const slot = this.slotFor(key.slice(prefix.length));
          Object.assign(slot, { text, stored: decodeDraft(text) });
          slot.shown = replay(slot.unstored, slot.stored);
        }
        this.loadFailed = false;
      } catch {
        this.loadFailed = true;
        this.retryLater();
      }
      this.notify();
    });
  }

  /** Answers whether the change is now on the device. If not, it is tried again until it is. */
  async change(key: string, change: DraftChange): Promise<boolean> {
    const slot = this.slotFor(key);
    slot.unstored.push(change);
    slot.shown = change(slot.shown);
    this.notify();
    return (await this.inTurn(() => this.write(key, 'ifChanged'))) !== undefined;
  }

  /** The draft as the device holds it now, whichever tab wrote it; undefined if storage fails. */
  reread(key: string): Promise<Draft | null | undefined> {
    return this.inTurn(() => this.write(key, 'always'));
  }

  async removeUnreadable(key: string): Promise<void> {
    await this.ports.storage.update(this.ports.prefix + key, text =>
      text !== null && decodeDraft(text) ? text : null
    );
    await this.reread(key);
  }

  close(): void {
    this.cancelRetry?.();
    this.listeners.clear();
  }

  private slotFor(key: string): Slot {
    const slot = this.slots.get(key) ?? {
      text: null,
      stored: null,
      unstored: [],
      shown: null,
      failed: false,
    };
    this.slots.set(key, slot);
    return slot;
  }

  private async write(
    key: string,
    when: 'always' | 'ifChanged'
  ): Promise<Draft | null | undefined> {
    const slot = this.slotFor(key);
    if (when === 'always' || slot.unstored.length > 0) {
      try {
        await this.commit(key, slot).catch(async (error: unknown) => {
          // The cache gives way once, not again at each retry.
          if (slot.failed) throw error;
          await this.ports.makeRoom();
          await this.commit(key, slot);
        });
        slot.failed = false;
      } catch {
        slot.failed = true;
        this.retryLater();
      }
      this.notify();
    }
    if (slot.text === null && slot.unstored.length === 0 && !slot.failed) this.slots.delete(key);
    return slot.failed ? undefined : slot.stored;
  }

  private async commit(key: string, slot: Slot): Promise<void> {
    const changes = [...slot.unstored];
    let { text, stored } = slot;
    let written = false;
    await this.ports.storage.update(this.ports.prefix + key, found => {
      const before = found === slot.text ? slot.stored : found === null ? null : decodeDraft(found);
      if (found !== null && before === null && changes.length > 0) throw new Error('Unreadable');
      stored = replay(changes, before);
      written = stored !== before;
      text = written ? stored && encodeDraft(stored) : found;
      if (text !== null && isTooLarge(text)) throw new Error('Too large');
      return text;
    });
    slot.unstored.splice(0, changes.length);
    Object.assign(slot, { text, stored, shown: replay(slot.unstored, stored) });
    if (written) this.ports.onStored(key);
  }

  private retryLater(): void {
    this.cancelRetry ??= this.ports.clock.after(RETRY_MS, () => {
      this.cancelRetry = null;
      if (this.loadFailed) void this.load();
      for (const [key, slot] of this.slots) if (slot.failed) void this.reread(key);
    });
  }

  private notify(): void {
    this.listeners.forEach(listener => listener());
  }
}
