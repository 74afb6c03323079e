import type { Translations } from '../../messageTypes';

export const hintsMessages: Translations['hints'] = {
  suggestion: { keep: 'KI: behalten', skip: 'KI: auslassen', none: 'KI-Hinweis' },
  reasons: {
    blurry: 'Wirkt unscharf',
    soft_face: 'Ein Gesicht ist unscharf',
    underexposed: 'Zu dunkel',
    overexposed: 'Zu hell',
    closed_eyes: 'Augen evtl. geschlossen',
    everyone_smiling: 'Alle lächeln',
    only_good_shot: 'Einzige klare Aufnahme',
    sharpest_in_group: 'Schärfstes der Serie',
    sharpest_faces_in_group: 'Schärfste Gesichter',
    open_eyes_in_group: 'Meiste offene Augen',
    most_smiles_in_group: 'Meiste Lächeln',
    best_exposed_in_group: 'Am besten belichtet',
    softer_than_best: 'Ein anderes ist schärfer',
    fewer_smiles_than_best: 'Weniger Lächeln',
    similar_to_best: 'Fast wie ein anderes',
  },
};
