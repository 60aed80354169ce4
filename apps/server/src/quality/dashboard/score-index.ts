import { setImmediate } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import { layOut, type Layout } from './layout';
import { LEDGER_PAGE, readLedger, type LedgerRow } from './ledger';
import { Sheet } from './sheet';
import type { Db } from '../../db/database';
import type { Context } from '../../kernel/context';
import { perDatabase, type Moment } from '../memory';
import { readVersions, versionKey } from '../templates';

/** For all kindergartens together. One that has been pushed out is read from its ledger again. */
const MOST_BYTES = 64 * 1024 * 1024;
/** Roughly what a sheet's objects take beside its numbers. */
const SHEET_BYTES = 1100;

type Wanted = Parameters<typeof readVersions>[1];

/** One template's records twice over, each time with a sheet for every version that they are on. */
export interface TemplateSheets {
  whole: Sheet[];
  byClass: Map<string, Sheet[]>;
}

/** A kindergarten's ledger in memory, in a form that a period can be summed over quickly. */
export class ScoreIndex {
  private revision = 0;
  private layoutBytes = 0;
  private updating: Promise<void> = Promise.resolve();
  private readonly layouts = new Map<string, Layout>();
  private readonly sheets = new Map<string, TemplateSheets>();

  constructor(private readonly kindergartenId: string) {}

  get bytes(): number {
    return [...this.sheets.values()]
      .flatMap(({ whole, byClass }) => whole.concat(...byClass.values()))
      .reduce((bytes, sheet) => bytes + sheet.bytes + SHEET_BYTES, this.layoutBytes + SHEET_BYTES);
  }

  sheetsOf(templateId: string): TemplateSheets | undefined {
    return this.sheets.get(templateId);
  }

  layoutOf({ templateId, version }: Wanted[number]): Layout {
    const layout = this.layouts.get(versionKey(templateId, version));
    if (!layout) throw new Error(`Version ${version} of template ${templateId} was not read`);
    return layout;
  }

  covers(revision: number, versions: Wanted): boolean {
    return this.revision >= revision && this.missing(versions).length === 0;
  }

  /** Reads what has been committed since the last update. Updates take turns, so no entry is added twice. */
  update(db: Db, revision: number, versions: Wanted): Promise<void> {
    const work = async (): Promise<void> => {
      await this.readLayouts(db, versions);
      while (this.revision < revision) await this.readPage(db, revision);
    };
    return (this.updating = this.updating.then(work, work));
  }

  private missing(versions: Wanted): Wanted {
    return versions.filter(each => !this.layouts.has(versionKey(each.templateId, each.version)));
  }

  private async readLayouts(db: Db, versions: Wanted): Promise<void> {
    for (const each of await readVersions(db, this.missing(versions))) {
      this.layouts.set(versionKey(each.templateId, each.version), layOut(each));
      this.layoutBytes += 3 * JSON.stringify(each).length;
    }
  }

  private async readPage(db: Db, target: number): Promise<void> {
    const { kindergartenId } = this;
    const rows = await readLedger(db, { kindergartenId, after: this.revision });
    await this.readLayouts(
      db,
      rows.map(row => ({ templateId: row.templateId, version: row.templateVersion }))
    );
    for (const row of rows) this.enter(row);
    this.revision = rows.at(-1)?.revision ?? this.revision;
    // Not every revision enters something, so a short page also covers those up to the target.
    if (rows.length < LEDGER_PAGE) this.revision = Math.max(this.revision, target);
    else await setImmediate();
  }

  private enter(row: LedgerRow): void {
    const { templateId, templateVersion: version, classId } = row;
    const layout = this.layoutOf({ templateId, version });
    const sheets: TemplateSheets = this.sheets.get(templateId) ?? { whole: [], byClass: new Map() };
    const own = sheets.byClass.get(classId) ?? [];
    this.sheets.set(templateId, sheets);
    sheets.byClass.set(classId, own);
    for (const versions of [sheets.whole, own]) {
      let sheet = versions.find(each => each.layout === layout);
      if (!sheet) versions.push((sheet = new Sheet(layout)));
      sheet.enter(row);
    }
  }
}

const indexesIn = perDatabase(
  () => new LRUCache<string, { index: ScoreIndex }>({ maxSize: MOST_BYTES })
);

/** The index as of the revision that this request read from the database, or later. */
export async function scoreIndexAt(
  ctx: Context,
  { kindergartenId, revision }: Moment,
  latestVersions: Wanted
): Promise<ScoreIndex> {
  const indexes = indexesIn(ctx);
  const index = indexes.get(kindergartenId)?.index ?? new ScoreIndex(kindergartenId);
  if (index.covers(revision, latestVersions)) return index;
  // The cache weighs a value only when it is a new one, hence the wrapper.
  const keep = (): unknown =>
    indexes.set(kindergartenId, { index }, { size: Math.min(index.bytes, MOST_BYTES) });
  keep();
  await index.update(ctx.db, revision, latestVersions);
  keep();
  return index;
}
