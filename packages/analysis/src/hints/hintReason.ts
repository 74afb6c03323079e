export const HINT_REASONS = [
  // A defect of the photo itself.
  'blurry',
  'soft_face',
  'underexposed',
  'overexposed',
  'closed_eyes',
  // A photo outside a similar group.
  'everyone_smiling',
  'only_good_shot',
  // The best frame of a similar group.
  'sharpest_in_group',
  'sharpest_faces_in_group',
  'open_eyes_in_group',
  'most_smiles_in_group',
  'best_exposed_in_group',
  // Any other frame of a similar group.
  'softer_than_best',
  'fewer_smiles_than_best',
  'similar_to_best',
] as const;

export type HintReason = (typeof HINT_REASONS)[number];
