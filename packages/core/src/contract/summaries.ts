export const summaryOperations = {};
