export const HINT_REASONS = ['blurry', 'sharpest_in_group', 'softer_than_best'] as const;
export type HintReason = (typeof HINT_REASONS)[number];
