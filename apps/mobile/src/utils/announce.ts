import { toast } from '@/store/overlays';
import { failureText } from '@/utils/failure';

/** What `useApiWrite`'s `run` answers. */
export type Outcome = { ok: true } | { ok: false; error: unknown };

export const announceFailure = (error: unknown): void => toast(failureText(error) ?? '', 'failed');

/** Tells the user how a one-tap write went, and answers whether it succeeded. */
export const announce = (outcome: Outcome, done: string): boolean => {
  if (outcome.ok) toast(done);
  else announceFailure(outcome.error);
  return outcome.ok;
};
