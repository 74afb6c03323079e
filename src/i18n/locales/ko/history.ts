import type { Translations } from '../../messageTypes';

export const historyMessages: Translations['history'] = {
  chooseProject: '프로젝트 선택',
  filterLabel: '표시할 항목',
  filters: { all: '전체', decision: '결정', vote: '투표', ai_run: 'AI 분석', export: '내보내기' },
  empty: {
    noProjects: {
      title: '아직 기록이 없어요',
      message: '프로젝트를 시작하면 결정, 투표, AI 분석, 내보내기가 모두 여기에 나와요.',
    },
    all: {
      title: '아직 아무 일도 없었어요',
      message: '사진을 남기거나 건너뛰면 이 프로젝트의 기록이 시작돼요.',
      action: '사진 고르기',
    },
    decision: {
      title: '아직 결정이 없어요',
      message: '남기거나 건너뛴 사진이 여기에 나와요.',
      action: '사진 고르기',
    },
    vote: {
      title: '아직 투표가 없어요',
      message: '사람들을 초대하면 누가 언제 어떻게 투표했는지 볼 수 있어요.',
      action: '초대하기',
    },
    ai_run: {
      title: '아직 AI 분석이 없어요',
      message: '흐린 사진과 비슷한 사진을 찾아보세요.',
      action: 'AI 분석 열기',
    },
    export: {
      title: '아직 내보낸 적이 없어요',
      message: '만든 앨범, ZIP, CSV가 여기에 나와요.',
      action: '내보내기 열기',
    },
  },
  decision: {
    keptAndSkipped: '%{keep}장 남김, %{skip}장 건너뜀',
    title: {
      keep: { other: '%{count}장 남김' },
      skip: { other: '%{count}장 건너뜀' },
      undone: { other: '결정 %{count}개 되돌림' },
      withdrawn: { other: '결정 %{count}개 지움' },
    },
    counts: { undone: '%{photoCount}개 되돌림', withdrawn: '결정 %{photoCount}개 지움' },
    outcomes: { keep: '남김', skip: '건너뜀', undone: '되돌림', withdrawn: '결정 지움' },
    none: '미정',
  },
  vote: {
    title: { other: '%{name} 님이 %{count}장에 투표' },
    withdrawnTitle: { other: '%{name} 님이 %{count}표 취소' },
    round: '%{roundNumber}라운드',
    withdrawnCount: '%{photoCount}표 취소',
    outcomes: {
      keep: '남기기에 투표',
      skip: '건너뛰기에 투표',
      undone: '되돌림',
      withdrawn: '투표 취소',
    },
    none: '투표 없음',
  },
  aiRun: {
    device: '휴대폰 AI 분석',
    cloud: '클라우드 AI 분석',
    blurryCount: { other: '흐림 %{count}장' },
    groupCount: { other: '비슷한 그룹 %{count}개' },
  },
  export: {
    album: '앨범 저장',
    zip: 'ZIP 내보냄',
    csv: 'CSV 내보냄',
    omittedCount: '%{photoCount}장 빠짐',
  },
  run: {
    changed: '변경됨',
    now: '현재',
    notFoundTitle: '없는 항목이에요',
    notFoundMessage: '지금까지의 일은 기록에서 볼 수 있어요.',
    openHistory: '기록 열기',
  },
};
