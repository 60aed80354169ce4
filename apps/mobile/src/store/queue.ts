import { create } from 'zustand';

export interface QueueSummary {
  /** Every draft that holds something that the server does not. */
  unsent: number;
  /** Those that wait for a connection or a retry. One that is simply on its way does not count. */
  waiting: number;
  /** A photo waits because the server has no room for it. */
  serverFull: boolean;
  attention: number;
  storageFailed: boolean;
}

export const useQueueSummary = create<QueueSummary>(() => ({
  unsent: 0,
  waiting: 0,
  serverFull: false,
  attention: 0,
  storageFailed: false,
}));
