import { isFinal } from '@/services/api/errors';
import { ApiError, isAmong, isSet, notFound, sameValue, unionOf } from '@sprout/core';

import { newId } from './ids';

export type Fields = Record<string, unknown>;

export interface EditPorts {
  opened: Fields | undefined;
  fieldsOf: (record: Fields) => Fields;
  create: (input: Fields) => Promise<Fields | undefined>;
  update: (input: Fields) => Promise<Fields | undefined>;
  keepsMine: (field: string, theirs: unknown, mine: unknown) => Promise<boolean>;
}

/** What the user has seen stored: as the server spells it, and as the form does. */
interface Seen {
  record: Fields;
  fields: Fields;
}

const pick = (fields: Fields, names: string[]): Fields =>
  Object.fromEntries(names.map(name => [name, fields[name]]));

/** A repeat is answered with nothing when its record has been deleted since. */
function existing(record: Fields | undefined): Fields {
  if (!record) throw notFound('record');
  return record;
}

/** The saves of one open form. */
export class RecordEdit {
  private readonly id = newId();
  private opened: Fields | undefined;
  private seen: Seen | undefined;
  /** Saves that got no answer. The server may hold any one of them. */
  private unanswered: Fields[] = [];

  async save(fields: Fields, ports: EditPorts): Promise<Fields> {
    const { opened } = ports;
    if (opened && opened !== this.opened)
      this.seen = { record: opened, fields: ports.fieldsOf(opened) };
    this.opened = opened;
    try {
      const record = await (this.seen
        ? this.change(this.seen, fields, ports)
        : this.create(fields, ports));
      this.unanswered = [];
      return record;
    } catch (error) {
      if (!(error instanceof ApiError && isFinal(error))) this.unanswered.push(fields);
      throw error;
    }
  }

  /** A repeated create changes nothing, so what was corrected since follows as an edit. */
  private async create(fields: Fields, ports: EditPorts): Promise<Fields> {
    const record = existing(await ports.create({ ...fields, id: this.id }));
    const [first] = this.unanswered;
    this.seen = first ? { record: { ...record, ...first }, fields: first } : { record, fields };
    return this.changed(this.seen, fields).length > 0
      ? this.change(this.seen, fields, ports)
      : record;
  }

  private changed(seen: Seen, fields: Fields): string[] {
    return Object.keys(fields).filter(name =>
      [seen.fields, ...this.unanswered].some(before => !sameValue(before[name], fields[name]))
    );
  }

  private replacedValue(seen: Seen, name: string, sent: unknown): unknown {
    const lists = [seen.fields, ...this.unanswered].map(before => before[name]);
    if (!isSet(sent) || !lists.every(isSet)) return seen.record[name] ?? null;
    // Whichever list the server holds, what is unticked now goes, and what was ticked here comes.
    const [ticked, held] = [isAmong(sent), lists.map(isAmong)];
    return unionOf(...lists).filter(
      member => !ticked(member) || held.every(holds => holds(member))
    );
  }

  private async change(seen: Seen, fields: Fields, ports: EditPorts): Promise<Fields> {
    const was = new Map(
      this.changed(seen, fields).map(name => [name, this.replacedValue(seen, name, fields[name])])
    );
    const touched = [...was.keys()];
    for (;;) {
      const edit = { ...pick(fields, [...was.keys()]), was: Object.fromEntries(was) };
      try {
        const record = existing(await ports.update({ ...edit, id: seen.record.id }));
        this.seen = { record: { ...seen.record, ...pick(record, touched) }, fields };
        return record;
      } catch (error) {
        const clashes = error instanceof ApiError && error.details?.clashes;
        if (!clashes) throw error;
        for (const { field, stored } of clashes) {
          const theirs = ports.fieldsOf({ ...seen.record, [field]: stored })[field];
          const ours = [seen.fields, fields, ...this.unanswered].some(own =>
            sameValue(own[field], theirs)
          );
          if (ours || (await ports.keepsMine(field, theirs, fields[field]))) was.set(field, stored);
          else was.delete(field);
        }
      }
    }
  }
}
