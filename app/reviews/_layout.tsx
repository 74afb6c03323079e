// expo-router compares `shareId` only when `[shareId]` is a whole route name, which requires a
// layout at this level. Without it, navigating to another `shareId` keeps the current one.
export { Slot as default } from 'expo-router';
