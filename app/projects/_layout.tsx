// expo-router compares `projectId` only when `[projectId]` is a whole route name, which requires a
// layout at this level. Without it, navigating to another `projectId` keeps the current one.
export { Slot as default } from 'expo-router';
