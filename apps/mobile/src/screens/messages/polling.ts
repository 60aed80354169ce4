/** There is no push service, so what is on screen asks again this often. */
export const LIST_POLL_MS = 15_000;
export const THREAD_POLL_MS = 4000;
