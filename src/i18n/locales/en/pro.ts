export const proMessages = {};
