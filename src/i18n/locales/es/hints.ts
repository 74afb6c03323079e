import type { Translations } from '../../messageTypes';

export const hintsMessages: Translations['hints'] = {
  suggestion: { keep: 'IA: conservar', skip: 'IA: omitir', none: 'Pista de IA' },
  reasons: {
    blurry: 'Parece borrosa',
    soft_face: 'Una cara desenfocada',
    underexposed: 'Muy oscura',
    overexposed: 'Muy clara',
    closed_eyes: 'Posibles ojos cerrados',
    everyone_smiling: 'Todo sonrisas',
    only_good_shot: 'La única toma nítida',
    sharpest_in_group: 'La más nítida del grupo',
    sharpest_faces_in_group: 'Caras más nítidas',
    open_eyes_in_group: 'Más ojos abiertos',
    most_smiles_in_group: 'Más sonrisas',
    best_exposed_in_group: 'La mejor iluminada',
    softer_than_best: 'Hay otra más nítida',
    fewer_smiles_than_best: 'Otra tiene más sonrisas',
    similar_to_best: 'Muy parecida a otra',
  },
};
