import { create } from 'zustand';

export interface QueueSummary {
  waiting: number;
  attention: number;
  storageFailed: boolean;
}

export const useQueueSummary = create<QueueSummary>(() => ({
  waiting: 0,
  attention: 0,
  storageFailed: false,
}));
