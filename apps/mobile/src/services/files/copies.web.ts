/** A page keeps no copies: downloads are the user's own, and the server rules the HTTP cache. */
export const clearCopies = (): Promise<void> => Promise.resolve();
