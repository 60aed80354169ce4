import type { ApiError } from '@sprout/core';

import { type Draft, draftKey, isSendable, type Refusal } from './draft';
import { localPhotosOf } from './draft-photos';
import type { DraftStore } from './draft-store';
import type { SendingPorts } from './ports';
import { type Answered, sendFrozen, writeOf } from './requests';
import { accepted, frozenUnder, photoRefused, photoUploaded, refused } from './sending-steps';
import { problemText } from '../../../utils/field-problems';
import { asApiError, isFinal } from '../../api/errors';
import { localIdOf } from '../../photos/local-photo';
import { sendPhoto } from '../../photos/send-photo';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;

/** An upload can take minutes, so uploads go beside the other requests and not ahead of them. */
type Lane = 'uploads' | 'requests';

const nextPhotoOf = (draft: Draft): string | undefined =>
  draft.frozen ? undefined : localPhotosOf(draft)[0];

const laneOf = (draft: Draft): Lane => (nextPhotoOf(draft) ? 'uploads' : 'requests');

const refusalOf = (error: ApiError): Refusal =>
  error.details?.fields?.seen
    ? { code: 'unseen', message: error.message }
    : { code: error.code, message: problemText(error) };

/** Sends drafts oldest first, a request at a time. One that must wait holds back no other. */
export class Sender {
  private readonly busy = new Map<Lane, string>();
  private readonly notBefore = new Map<string, number>();
  private readonly failures = new Map<string, { count: number; latest: ApiError }>();
  private readonly unsubscribe: () => void;
  private cancelTimer: (() => void) | null = null;
  private stopped = false;

  constructor(
    private readonly store: DraftStore,
    private readonly ports: SendingPorts
  ) {
    this.unsubscribe = store.subscribe(() => this.proceed());
  }

  /** Leaves a draft alone for a while, so that the next taps share its request. */
  linger(key: string, ms: number): void {
    const now = this.ports.clock.now();
    if ((this.notBefore.get(key) ?? 0) <= now) this.notBefore.set(key, now + ms);
  }

  hurry(key: string): void {
    this.notBefore.delete(key);
    this.proceed();
  }

  /** For a connection that has come back. */
  wake(): void {
    this.notBefore.clear();
    this.proceed();
  }

  /** Why the draft's latest try failed, if it now waits for the next. */
  delayOf(key: string): ApiError | undefined {
    return this.failures.get(key)?.latest;
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
    this.unsubscribe();
  }

  private proceed(): void {
    this.cancelTimer?.();
    if (this.stopped || !this.ports.isOnline()) return;
    const now = this.ports.clock.now();
    let soonest = Infinity;
    for (const draft of this.store.list().filter(isSendable)) {
      const key = draftKey(draft.target);
      const due = this.notBefore.get(key) ?? now;
      const lane = laneOf(draft);
      const underWay = [...this.busy.values()].includes(key);
      if (underWay || this.store.stateOf(key) === 'failed') continue;
      // A wait longer than any that is set here means that the clock was put back.
      if (due > now && due - now <= LAST_RETRY_MS) soonest = Math.min(soonest, due);
      else if (!this.busy.has(lane)) void this.takeTurn(key, lane);
    }
    if (soonest < Infinity) {
      this.cancelTimer = this.ports.clock.after(soonest - now, () => this.proceed());
    }
  }

  private async takeTurn(key: string, lane: Lane): Promise<void> {
    this.busy.set(lane, key);
    try {
      // Only what the device holds is sent.
      const draft = await this.store.reread(key);
      if (draft && isSendable(draft) && laneOf(draft) === lane && !this.stopped) {
        await this.advance(key, draft);
      }
    } catch (error) {
      this.delay(key, asApiError(error));
    }
    this.busy.delete(lane);
    this.proceed();
  }

  private async advance(key: string, draft: Draft): Promise<void> {
    const photo = nextPhotoOf(draft);
    if (photo) await this.upload(key, draft, photo);
    else if (draft.frozen) await this.send(key, draft, draft.frozen.key);
    else await this.store.change(key, frozenUnder(this.ports.newId()));
  }

  private async upload(key: string, draft: Draft, photo: string): Promise<void> {
    const { apiAs, photos } = this.ports;
    const url = await this.unlessTemporary(key, sendPhoto(apiAs(draft.role), photos, photo));
    const step =
      typeof url === 'string' ? photoUploaded(photo, url) : photoRefused(photo, refusalOf(url));
    await this.store.change(key, step);
  }

  private async send(key: string, draft: Draft, requestKey: string): Promise<void> {
    const answer = await this.unlessTemporary(key, sendFrozen(this.ports.apiAs(draft.role), draft));
    const report = (answered: Answered | null): void => {
      if (this.stopped || this.store.get(key)?.frozen?.key !== requestKey) return;
      const { target, kindergartenId, role } = draft;
      const about = { target, kindergartenId, role, write: writeOf(draft) };
      this.ports.onReply({ ...answered, ...about, refused: !answered });
    };
    if ('code' in answer) {
      report(null);
      await this.store.change(key, refused(requestKey, refusalOf(answer)));
    } else {
      report(answer);
      if (await this.store.change(key, accepted(requestKey, answer)))
        await this.release(key, draft);
    }
  }

  /** Removes the device's copies of the photos that the server's record now holds. */
  private async release(key: string, { uploads }: Draft): Promise<void> {
    const stillHeld = JSON.stringify(this.store.get(key));
    for (const photo of Object.values(uploads)) {
      if (!stillHeld.includes(photo)) await this.ports.photos.remove(localIdOf(photo));
    }
  }

  /** The answer, or the refusal if it is final. Any other failure is thrown. */
  private async unlessTemporary<T>(key: string, request: Promise<T>): Promise<T | ApiError> {
    const outcome = await request.catch((thrown: unknown) => {
      const error = asApiError(thrown);
      if (!isFinal(error)) throw error;
      return error;
    });
    this.failures.delete(key);
    return outcome;
  }

  private delay(key: string, error: ApiError): void {
    const failures = this.failures.get(key)?.count ?? 0;
    const asked = (error.details?.retryAfterSeconds ?? 0) * 1000;
    const wait = Math.min(Math.max(FIRST_RETRY_MS * 2 ** failures, asked), LAST_RETRY_MS);
    this.failures.set(key, { count: failures + 1, latest: error });
    this.notBefore.set(key, this.ports.clock.now() + wait);
    this.ports.onDelay();
  }
}
