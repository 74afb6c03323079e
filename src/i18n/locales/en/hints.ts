export const hintsMessages = {};
