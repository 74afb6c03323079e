export const shareMessages = {};
