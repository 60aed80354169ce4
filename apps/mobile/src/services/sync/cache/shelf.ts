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
  /** The size of the text and of each of its patches, by storage key. */
  sizes: Map<string, number>;
}

const PREFIX = 'sprout.cache.';
/** Between an id and the name of a patch. */
const SEPARATOR = '\n';
// Android reads no value above about 2 MB and holds about 6 MB, of which the queue needs its share.
const VALUE_BYTES = 1_000_000;
const TOTAL_BYTES = 3_000_000;

const bytesOf = ({ sizes }: Placed): number =>
  [...sizes.values()].reduce((sum, size) => sum + size, 0);

/** Texts on the device, within a fixed budget. A text that cannot be stored is simply not kept. */
export class Shelf {
  private readonly placed = new Map<string, Placed>();
  private readonly inTurn = takingTurns();

  constructor(
    private readonly storage: ShelfStorage,
    private readonly onGaveWay: (id: string) => void
  ) {}

  /** Hands each stored text to `take` with its patches, and removes those for which it answers null. */
  load(take: (text: string, patches: string[]) => Placing | null): Promise<void> {
    return this.attempt(async () => {
      const found = new Map<string, Map<string, string>>();
      for (const [key, text] of await this.storage.multiGet(await this.storedKeys())) {
        const [id = ''] = key.slice(PREFIX.length).split(SEPARATOR);
        found.set(id, (found.get(id) ?? new Map()).set(key, text ?? ''));
      }
      const unwanted: string[] = [];
      for (const [id, texts] of found) {
        const patches = [...texts].flatMap(([key, text]) => (key === PREFIX + id ? [] : text));
        const placing = take(texts.get(PREFIX + id) ?? '', patches);
        const sizes = new Map([...texts].map(([key, text]) => [key, byteLength(key + text)]));
        if (placing) this.placed.set(id, { ...placing, sizes });
        else unwanted.push(...texts.keys());
      }
      if (unwanted.length > 0) await this.storage.multiRemove(unwanted);
    });
  }

  put(id: string, text: string, placing: Placing): Promise<void> {
    return this.attempt(async () => {
      const patched = (this.placed.get(id)?.sizes.size ?? 0) > 1;
      if (patched) await this.delete([id]);
      this.placed.set(id, { ...placing, sizes: new Map() });
      await this.write(id, PREFIX + id, text);
    });
  }

  /** Keeps a change beside a long text, which is not written again. It lasts as long as that text. */
  patch(id: string, name: string, text: string): Promise<void> {
    return this.attempt(() => this.write(id, PREFIX + id + SEPARATOR + name, text));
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

  /** An older text must not outlive a newer one, or a patch, that could not be stored. */
  private async write(id: string, key: string, text: string): Promise<void> {
    const bytes = byteLength(key + text);
    if (bytes > VALUE_BYTES) return this.delete([id]);
    this.placed.get(id)?.sizes.set(key, bytes);
    await this.shrinkTo(TOTAL_BYTES);
    if (this.placed.has(id)) await this.storage.setItem(key, text).catch(() => this.delete([id]));
    else await this.delete([id]);
  }

  private async storedKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(PREFIX));
  }

  private bytesInUse(): number {
    return [...this.placed.values()].reduce((sum, placed) => sum + bytesOf(placed), 0);
  }

  private async shrinkTo(budget: number): Promise<void> {
    let excess = this.bytesInUse() - budget;
    if (excess <= 0) return;
    const inOrder = [...this.placed].sort(([, a], [, b]) => a.rank - b.rank || a.usedAt - b.usedAt);
    const leaving: string[] = [];
    for (const [id, placed] of inOrder) {
      if (excess <= 0) break;
      leaving.push(id);
      excess -= bytesOf(placed);
    }
    await this.delete(leaving);
    leaving.forEach(id => this.onGaveWay(id));
  }

  private async delete(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const keys = ids.flatMap(id => [PREFIX + id, ...(this.placed.get(id)?.sizes.keys() ?? [])]);
    ids.forEach(id => this.placed.delete(id));
    await this.storage.multiRemove([...new Set(keys)]);
  }
}
