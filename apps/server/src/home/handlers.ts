export const homeHandlers = {};
