export const notesMessages = {};
