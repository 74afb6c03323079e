export const resultsMessages = {};
