import { LIMITS } from '../limits';
import { HOUR_MS } from './calendar';

/** Whether its author may still delete something that the server stored at this instant. */
export const isStillDeletable = (storedAt: string, nowMs: number): boolean =>
  nowMs - Date.parse(storedAt) <= LIMITS.deleteHours * HOUR_MS;
