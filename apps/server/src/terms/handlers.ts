export const termHandlers = {};
