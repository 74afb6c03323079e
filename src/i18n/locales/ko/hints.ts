import type { Translations } from '../../messageTypes';

export const hintsMessages: Translations['hints'] = {
  suggestion: { keep: 'AI: 남기기', skip: 'AI: 넘기기', none: 'AI 힌트' },
  reasons: {
    blurry: '흐릿해 보여요',
    soft_face: '얼굴 초점이 흐려요',
    underexposed: '너무 어두워요',
    overexposed: '너무 밝아요',
    closed_eyes: '눈을 감은 것 같아요',
    everyone_smiling: '모두 웃고 있어요',
    only_good_shot: '유일하게 선명한 사진이에요',
    sharpest_in_group: '그룹에서 가장 선명해요',
    sharpest_faces_in_group: '얼굴이 가장 선명해요',
    open_eyes_in_group: '눈 뜬 사람이 가장 많아요',
    most_smiles_in_group: '미소가 가장 많아요',
    best_exposed_in_group: '밝기가 가장 좋아요',
    softer_than_best: '더 선명한 사진이 있어요',
    fewer_smiles_than_best: '더 웃는 사진이 있어요',
    similar_to_best: '비슷한 사진이 있어요',
  },
};
