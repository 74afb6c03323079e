export const projectsMessages = {};
