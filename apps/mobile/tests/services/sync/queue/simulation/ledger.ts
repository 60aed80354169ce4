import assert from 'node:assert/strict';

import { decodeDraft, needsAttention } from '@/services/sync/queue/draft';
import { entriesOf } from '@sprout/core';

import type { Device, Tab } from './device';

/** A score, a note or a comment: the draft's key, the line and the part. */
export const fieldOf = (key: string, line: string | null, part: string) => `${key} ${line} ${part}`;

export interface Tap {
  tab: Tab;
  key: string;
  field: string;
  value: unknown;
  madeAt: number;
  blind: boolean;
  /** When the app was told that the device had stored it. */
  storedAt?: number;
  /** The user chose the other value, or discarded it. */
  givenUp?: boolean;
}

interface Arrival {
  field: string;
  value: unknown;
  at: number;
}

const blankOf = (field: string) => (field.endsWith('mark') ? null : '');

/** Levels run only from 1 to 5. Every other value is entered once in a schedule. */
const isUnique = (field: string) => !(field.startsWith('assessment') && field.endsWith('mark'));

/** What users entered and what the server came to hold, kept without help from the queue. */
export class Ledger {
  readonly taps: Tap[] = [];
  private moment = 0;
  private readonly arrivals: Arrival[] = [];
  private readonly onServer = new Map<string, unknown>();
  private readonly seen = new Set<string>();

  tick() {
    return ++this.moment;
  }

  /** The user enters `value` where they see `over`. */
  tap(tab: Tab, key: string, field: string, value: unknown, over: unknown) {
    const tap: Tap = { tab, key, field, value, madeAt: this.tick(), blind: tab.isBlind };
    this.taps.push(tap);
    this.saw(tab.device, field, over);
    if (this.valueOf(field) === value && !isUnique(field)) tap.givenUp = true;
    return tap;
  }

  saw(device: Device, field: string, value: unknown) {
    this.seen.add(`${device.name} ${field} ${value}`);
  }

  giveUp(device: Device, matches: (tap: Tap) => boolean) {
    for (const tap of this.taps) if (tap.tab.device === device && matches(tap)) tap.givenUp = true;
  }

  /** Notes a record as it stands after a request from `device`. */
  observe(device: Device, key: string, record, lines: string[]) {
    const entries = entriesOf(record.scores);
    const values = lines.flatMap(line => [
      [fieldOf(key, line, 'mark'), entries.get(line)?.mark ?? null],
      [fieldOf(key, line, 'note'), entries.get(line)?.note ?? ''],
    ]);
    values.push([fieldOf(key, null, 'comment'), record.comment ?? '']);

    for (const [field, value] of values as [string, unknown][]) {
      const before = this.valueOf(field);
      if (value === before) continue;
      const own = this.taps.filter(tap => tap.tab.device === device && tap.field === field);
      assert(
        this.seen.has(`${device.name} ${field} ${before}`) || own.some(tap => tap.value === before),
        `${device.name} overwrote ${field} = ${before}, which its user never saw`
      );
      const arrived = this.arrivals.filter(arrival => arrival.field === field).length;
      const repeats = this.arrivals.filter(each => each.field === field && each.value === value);
      assert(
        !isUnique(field) || repeats.length < own.filter(tap => tap.value === value).length,
        `${field} = ${value} reached the server twice, as change ${arrived + 1}`
      );
      this.onServer.set(field, value);
      this.arrivals.push({ field, value, at: this.tick() });
    }
  }

  /** On the server, held for the user, given up, or replaced by a tap that is one of those. */
  isAccountedFor(tap: Tap, held: Set<string>) {
    const sameField = this.taps.filter(
      other => other.tab.device === tap.tab.device && other.field === tap.field
    );
    // Between two tabs, the tap that is stored later wins.
    const replaces = (other: Tap) =>
      other.madeAt >= tap.madeAt ||
      (other.tab !== tap.tab && (other.storedAt ?? Infinity) > tap.madeAt);
    return sameField.some(
      other =>
        replaces(other) &&
        (other.givenUp ||
          held.has(`${other.field} ${other.value}`) ||
          this.arrivals.some(
            ({ field, value, at }) =>
              field === other.field &&
              value === other.value &&
              (at > other.madeAt || isUnique(field))
          ))
    );
  }

  private valueOf(field: string) {
    return this.onServer.has(field) ? this.onServer.get(field) : blankOf(field);
  }
}

export const storedDrafts = (device: Device) =>
  new Map([...device.disk].map(([key, text]) => [key, decodeDraft(text)]));

/** The values that the device holds under Needs attention. */
export function heldOn(device: Device) {
  const held = new Set<string>();
  for (const [key, draft] of storedDrafts(device)) {
    if (draft.kind !== 'scored' || !needsAttention(draft)) continue;
    for (const { id, field, sent } of draft.conflicts) {
      held.add(`${fieldOf(key, id, field === 'score' ? 'mark' : field)} ${sent}`);
    }
    for (const { id, to } of draft.pending.edits) {
      for (const [part, value] of Object.entries(to))
        held.add(`${fieldOf(key, id, part)} ${value}`);
    }
    held.add(`${fieldOf(key, null, 'comment')} ${draft.pending.comment?.to}`);
  }
  return held;
}
