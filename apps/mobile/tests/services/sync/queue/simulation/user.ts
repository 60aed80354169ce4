import { randomUUID } from 'node:crypto';

import { localPhoto } from '@/services/photos/local-photo';
import { editFor } from '@/services/sync/queue/changes';
import { type DraftChange, draftKey, type DraftTarget } from '@/services/sync/queue/draft';
import {
  edited,
  observed,
  retried,
  saved,
  settled,
  submitted,
} from '@/services/sync/queue/user-steps';
import { asSeen, type FormContent } from '@/services/sync/queue/view';
import { DAY_MS, EMPTY_ENTRY } from '@sprout/core';

import type { Tab } from './device';
import { fieldOf, type Ledger } from './ledger';
import type { Scheduler } from './scheduler';

export const LINES = ['a', 'b', 'c'];
/** The devices' day, which is not the day on which the server gets their requests. */
export const TODAY = new Date(Date.now() - 3 * DAY_MS).toISOString().slice(0, 10);

interface Deed {
  key: string;
  madeAt: number;
  storedAt?: number;
}

/** A teacher at one tab, who does something at random whenever asked. */
export class User {
  readonly submits: (Deed & { shown: FormContent })[] = [];
  /** The values that were picked from a conflict. */
  readonly chosen = new Set<string>();
  readonly photos: (Deed & { id: string; line: string })[] = [];
  readonly observations: (Deed & { id: string; text: string; photoIds: string[] })[] = [];

  constructor(
    readonly tab: Tab,
    private readonly targets: DraftTarget[],
    private readonly world: {
      scheduler: Scheduler;
      ledger: Ledger;
      kindergartenId: string;
      childId: string;
    }
  ) {}

  act() {
    const { scheduler } = this.world;
    const target = scheduler.pick(this.targets);
    const roll = scheduler.random();
    if (roll < 0.45) this.editLine(target, 'mark');
    else if (roll < 0.6) this.editLine(target, 'note');
    else if (roll < 0.67) this.comment(target);
    else if (roll < 0.73) this.addPhoto(target);
    else if (roll < 0.78) this.observe();
    else if (roll < 0.9) this.submit(target);
    else this.attend(target);
  }

  private get origin() {
    const { kindergartenId, scheduler } = this.world;
    return { kindergartenId, role: 'teacher' as const, createdAt: scheduler.now };
  }

  private start(target: DraftTarget) {
    const serverId = this.tab.copies.get(draftKey(target))?.id ?? null;
    return { target, origin: this.origin, serverId };
  }

  private change(deed: Deed, change: DraftChange, description: string) {
    const { scheduler, ledger } = this.world;
    scheduler.trace.push(`${this.tab.device.name} user: ${deed.key} ${description}`);
    void this.tab.store.change(deed.key, change).then(stored => {
      if (stored) deed.storedAt = ledger.tick();
    });
  }

  private deed(key: string): Deed {
    return { key, madeAt: this.world.ledger.tick() };
  }

  private newPhoto() {
    const id = randomUUID();
    this.tab.device.photos.add(id);
    return id;
  }

  private editLine(target: DraftTarget, part: 'mark' | 'note') {
    const { scheduler, ledger } = this.world;
    const key = draftKey(target);
    const { entries } = this.tab.shown(target);
    const unscored = LINES.find(line => (entries.get(line)?.mark ?? null) === null);
    const line = scheduler.pick([unscored ?? 'a', unscored ?? 'b', ...LINES]);
    const shown = entries.get(line) ?? EMPTY_ENTRY;
    const points = target.kind === 'quality' ? ledger.taps.length : scheduler.pick([1, 2, 3, 4, 5]);
    const value = part === 'mark' ? points : `Note ${ledger.taps.length}`;
    const edit = editFor(line, shown, { [part]: value });
    if (!edit) return;
    const tap = ledger.tap(this.tab, key, fieldOf(key, line, part), value, shown[part]);
    this.tab.sender.linger(key, 100);
    this.change(tap, edited(this.start(target), { edits: [edit] }), JSON.stringify(edit));
  }

  private comment(target: DraftTarget) {
    if (target.kind !== 'assessment') return;
    const { ledger } = this.world;
    const key = draftKey(target);
    const comment = {
      to: `Comment ${ledger.taps.length}`,
      was: this.tab.shown(target).fields.comment,
    };
    const tap = ledger.tap(this.tab, key, fieldOf(key, null, 'comment'), comment.to, comment.was);
    this.change(tap, edited(this.start(target), { edits: [], comment }), JSON.stringify(comment));
  }

  private addPhoto(target: DraftTarget) {
    if (target.kind !== 'quality') return;
    const line = this.world.scheduler.pick(LINES);
    const photo = { ...this.deed(draftKey(target)), id: this.newPhoto(), line };
    const shown = this.tab.shown(target).entries.get(line) ?? EMPTY_ENTRY;
    const edit = editFor(line, shown, { photoUrls: [...shown.photoUrls, localPhoto(photo.id)] });
    this.photos.push(photo);
    this.change(photo, edited(this.start(target), { edits: [edit] }), `photo ${photo.id}`);
  }

  private observe() {
    const { scheduler, childId } = this.world;
    const target = { kind: 'observation' as const, id: randomUUID(), childId, label: '' };
    const photoIds = Array.from({ length: scheduler.pick([0, 0, 1, 2]) }, () => this.newPhoto());
    const deed = this.deed(draftKey(target));
    const observation = { ...deed, id: target.id, text: `Seen ${deed.madeAt}`, photoIds };
    const content = { text: observation.text, photoUrls: photoIds.map(localPhoto) };
    this.observations.push(observation);
    this.change(deed, observed({ target, origin: this.origin, today: TODAY }, content), 'written');
    this.change(observation, saved, 'saved');
  }

  private submit(target: DraftTarget) {
    const shown = this.tab.shown(target);
    if (LINES.some(line => (shown.entries.get(line)?.mark ?? null) === null)) return;
    const deed = { ...this.deed(draftKey(target)), shown };
    this.submits.push(deed);
    this.change(deed, submitted(this.start(target), TODAY, asSeen(shown, 0)), 'submit');
  }

  private attend(target: DraftTarget) {
    const { scheduler, ledger } = this.world;
    const key = draftKey(target);
    const draft = this.tab.store.get(key);
    if (draft?.kind !== 'scored') return;
    const conflict = scheduler.pick(draft.conflicts);
    if (!conflict) {
      if (draft.refusal?.code === 'wrong_state')
        this.change(this.deed(key), retried(TODAY), 'retry');
      return;
    }
    const field = fieldOf(key, conflict.id, conflict.field === 'score' ? 'mark' : conflict.field);
    const keep = scheduler.pick(['mine', 'theirs'] as const);
    ledger.saw(this.tab.device, field, conflict.stored);
    this.chosen.add(`${field} ${keep === 'mine' ? conflict.sent : conflict.stored}`);
    if (keep === 'theirs') {
      ledger.giveUp(this.tab.device, tap => tap.field === field && tap.value === conflict.sent);
    }
    this.change(this.deed(key), settled(conflict, keep), `keep ${keep} of ${field}`);
  }
}
