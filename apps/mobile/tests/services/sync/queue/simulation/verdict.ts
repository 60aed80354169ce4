import assert from 'node:assert/strict';

import { isSendable, needsAttention } from '@/services/sync/queue/draft';
import { differences, storedContent } from '@/services/sync/queue/view';
import type { Observation, QualityRecord } from '@sprout/core';

import type { Device } from './device';
import { fieldOf, heldOn, type Ledger, storedDrafts } from './ledger';
import { TODAY, type User } from './user';

export interface Ending {
  ledger: Ledger;
  users: User[];
  /** By draft key. */
  records: Map<string, QualityRecord>;
  observations: Observation[];
  /** Every address that the server gave for each local photo. */
  uploads: Map<string, Set<string>>;
}

const wasStored = (deed: { storedAt?: number }) => deed.storedAt !== undefined;

/** When a Submit takes effect, all that the user entered before tapping it must be in. */
export function assertSubmitCameLast(ledger: Ledger, users: User[], device: Device, key: string) {
  const submits = users.filter(({ tab }) => tab.device === device).flatMap(user => user.submits);
  const tappedAt = Math.min(...submits.filter(deed => deed.key === key).map(deed => deed.madeAt));
  for (const tap of ledger.taps) {
    if (tap.tab.device !== device || tap.key !== key || !(tap.storedAt < tappedAt)) continue;
    assert(ledger.isAccountedFor(tap, new Set()), `Submit overtook ${tap.field} = ${tap.value}`);
  }
}

/** What was submitted is what a form showed at a tap on Submit, but for conflicts settled since. */
export function assertSubmitWasSeen(users: User[], device: Device, key: string, record) {
  const here = users.filter(({ tab }) => tab.device === device);
  const wasChosen = ({ id, field, after }) =>
    here.some(user =>
      user.chosen.has(`${fieldOf(key, id, field === 'score' ? 'mark' : field)} ${after}`)
    );
  const matches = ({ shown }) =>
    differences(shown, storedContent({ ...record, completedOn: null })).every(change =>
      change.field === 'photos' ? change.before.length === change.after.length : wasChosen(change)
    );
  const submits = here.flatMap(user => user.submits).filter(deed => deed.key === key);
  assert(submits.some(matches), `${device.name} submitted ${key} in a state that nobody there saw`);
}

function assertTaps({ ledger }: Ending, device: Device) {
  const held = heldOn(device);
  for (const tap of ledger.taps.filter(each => each.tab.device === device && wasStored(each))) {
    assert(ledger.isAccountedFor(tap, held), `${device.name} lost ${tap.field} = ${tap.value}`);
  }
  for (const [key, draft] of storedDrafts(device)) {
    assert(!isSendable(draft), `${device.name} never sent ${key}`);
    for (const { id, field } of draft.kind === 'scored' ? draft.conflicts : []) {
      const name = fieldOf(key, id, field === 'score' ? 'mark' : field);
      const taps = ledger.taps.filter(tap => tap.field === name);
      assert(
        taps.some(tap => tap.blind || tap.tab !== taps[0].tab),
        `${device.name} is in conflict with itself over ${name}`
      );
    }
  }
}

function assertDeeds({ records, observations, uploads }: Ending, user: User) {
  const { device } = user.tab;
  const drafts = storedDrafts(device);
  const isHeld = (key: string) => drafts.has(key) && needsAttention(drafts.get(key));
  const addressOf = (id: string) => [...(uploads.get(id) ?? [])][0];

  for (const { key } of user.submits.filter(wasStored)) {
    const record = records.get(key);
    assert(record?.status === 'submitted' || isHeld(key), `The Submit of ${key} was lost`);
    if (record?.completedOn) assert.equal(record.completedOn, TODAY);
  }
  for (const { key, id, line } of user.photos.filter(wasStored)) {
    const score = records.get(key)?.scores.find(({ itemId }) => itemId === line);
    const kept = isHeld(key) && device.disk.get(key).includes(id) && device.photos.has(id);
    assert(kept || score?.photoUrls?.includes(addressOf(id)), `The photo ${id} was lost`);
  }
  for (const { text, photoIds } of user.observations.filter(wasStored)) {
    const found = observations.filter(observation => observation.text === text);
    assert.deepEqual(
      found.map(({ photoUrls }) => photoUrls),
      [photoIds.map(addressOf)]
    );
  }
}

/** Every stored edit is on the server exactly once, or under Needs attention with its content. */
export function assertNothingLost(ending: Ending) {
  for (const user of ending.users) {
    assertTaps(ending, user.tab.device);
    assertDeeds(ending, user);
  }
  for (const [id, addresses] of ending.uploads) {
    assert.equal(addresses.size, 1, `The photo ${id} was stored twice`);
  }
}
