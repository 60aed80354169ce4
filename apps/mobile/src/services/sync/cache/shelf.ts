import { takingTurns } from '@/utils/in-turn';
import { byteLength } from '@/utils/stored-text';

export interface ShelfStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, text: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface Placing {
  /** Lower ranks give way first, and within a rank what was used longest ago. */
  rank: number;
  usedAt: number;
}

interface Placed extends Placing {
  bytes: number;
}

const PREFIX = 'sprout.cache.';
// Android reads no value above about 2 MB and holds about 6 MB, of which the queue needs its share.
const VALUE_BYTES = 1_000_000;
const TOTAL_BYTES = 3_000_000;

/** Texts on the device, within a fixed budget. A text that cannot be stored is simply not kept. */
export class Shelf {
  private readonly placed = new Map<string, Placed>();
  private readonly inTurn = takingTurns();

  constructor(
    private readonly storage: ShelfStorage,
    private readonly onGaveWay: (id: string) => void
  ) {}

  /** Hands each stored text to `take`, and removes those for which it answers null. */
  load(take: (text: string, id: string) => Placing | null): Promise<void> {
    return this.attempt(async () => {
      const unwanted: string[] = [];
      for (const [key, text] of await this.storage.multiGet(await this.storedKeys())) {
        const id = key.slice(PREFIX.length);
        const placing = take(text ?? '', id);
        if (placing) this.placed.set(id, { ...placing, bytes: byteLength(key + text) });
        else unwanted.push(id);
      }
      await this.delete(unwanted);
    });
  }

  /** An older text never outlives a newer one that could not be stored. */
  put(id: string, text: string, placing: Placing): Promise<void> {
    return this.attempt(async () => {
      const bytes = byteLength(PREFIX + id + text);
      if (bytes > VALUE_BYTES) return this.delete([id]);
      this.placed.set(id, { ...placing, bytes });
      await this.shrinkTo(TOTAL_BYTES);
      if (this.placed.has(id))
        await this.storage.setItem(PREFIX + id, text).catch(() => this.delete([id]));
    });
  }

  touch(id: string, usedAt: number): void {
    const placing = this.placed.get(id);
    if (placing) placing.usedAt = usedAt;
  }

  remove(id: string): Promise<void> {
    return this.attempt(() => this.delete([id]));
  }

  /** Frees half of the space in use, for a draft that did not fit. */
  giveWay(): Promise<void> {
    return this.attempt(() => this.shrinkTo(this.bytesInUse() / 2));
  }

  clear(): Promise<void> {
    return this.attempt(async () => {
      this.placed.clear();
      await this.storage.multiRemove(await this.storedKeys());
    });
  }

  private attempt(task: () => Promise<void>): Promise<void> {
    return this.inTurn(task).catch(console.warn);
  }

  private async storedKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(PREFIX));
  }

  private bytesInUse(): number {
    return [...this.placed.values()].reduce((sum, placed) => sum + placed.bytes, 0);
  }

  private async shrinkTo(budget: number): Promise<void> {
    let excess = this.bytesInUse() - budget;
    if (excess <= 0) return;
    const inOrder = [...this.placed].sort(([, a], [, b]) => a.rank - b.rank || a.usedAt - b.usedAt);
    const leaving: string[] = [];
    for (const [id, placed] of inOrder) {
      if (excess <= 0) break;
      leaving.push(id);
      excess -= placed.bytes;
    }
    await this.delete(leaving);
    leaving.forEach(id => this.onGaveWay(id));
  }

  private async delete(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    ids.forEach(id => this.placed.delete(id));
    await this.storage.multiRemove(ids.map(id => PREFIX + id));
  }
}
