export const qualityHandlers = {};
