export type * from './faceModel';
export type * from './pixelImage';
export * from './blur';
export * from './hintReason';
