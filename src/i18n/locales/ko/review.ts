import type { Translations } from '../../messageTypes';

export const reviewMessages: Translations['review'] = {
  decision: { keep: '남김', skip: '건너뜀', undecided: '미정' },
  photoLabel: '사진 %{position}, %{decision}',
  tally: '남기기 %{keepCount}표, 건너뛰기 %{skipCount}표',
  asset: {
    missing: {
      title: '원본 없음',
      message: '사진 보관함에 더 이상 없어요. 투표와 메모는 그대로 있어요.',
    },
    inCloud: {
      title: '아직 iCloud에 있어요',
      message: '이 사진을 내려받으려면 인터넷에 연결해 주세요.',
    },
    unreadable: {
      title: '사진을 열 수 없어요',
      message: '파일이 손상되었거나 이 휴대폰에서 볼 수 없는 형식이에요.',
    },
    noAccess: {
      title: '사진에 접근할 수 없어요',
      message: '사라진 건 없어요. 사진 접근을 허용하면 다시 볼 수 있어요.',
    },
    notAllowed: {
      title: '이 사진에 접근할 수 없어요',
      message: '접근을 허용한 사진이 아니거나 삭제되었어요.',
    },
    downloading: 'iCloud에서 내려받는 중…',
    allowAccess: '접근 허용',
    choosePhotos: '사진 더 허용하기',
  },
  pager: {
    label: '사진 %{total}장 중 %{position}번째, %{decision}',
    showPhoto: '%{position}번째 사진 보기',
    nextPhoto: '다음 사진',
    previousPhoto: '이전 사진',
    enterFullScreen: '전체 화면으로 보기',
    exitFullScreen: '전체 화면 닫기',
  },
  tutorial: {
    keep: '오른쪽으로 밀면\n남기기',
    skip: '왼쪽으로 밀면\n건너뛰기',
    message: '건너뛰어도 사진은 삭제되지 않아요.\n두 손가락으로 확대, 탭하면 전체 화면이에요.',
    dismiss: '알겠어요',
  },
  position: '%{position} / %{total}',
  keptCount: { other: '%{count}장 남김' },
  keptOfTarget: '%{targetCount}장 중 %{keptCount}장 남김',
  openGrid: '격자로 보기',
  saveFailed: '변경 내용을 저장하지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.',
  notFound: {
    title: '프로젝트를 찾을 수 없어요',
    message: '이 휴대폰에서 삭제되었을 수 있어요.',
    action: '프로젝트로 돌아가기',
  },
  chips: {
    blurry: '흐림',
    faces: { other: '얼굴 %{count}' },
    similar: { other: '비슷한 %{count}장' },
    notes: { other: '메모 %{count}개' },
  },
  toolbar: {
    aiReview: 'AI 분석',
    share: '공유',
    results: '결과',
    notes: '메모',
    export: '내보내기',
  },
  filterLabel: '사진 필터',
  filters: {
    all: '전체',
    undecided: '미정',
    kept: '남김',
    skipped: '건너뜀',
    blurry: '흐린 사진',
    similar: '비슷한 사진',
    hasNotes: '메모 있음',
  },
  empty: {
    all: { title: '아직 사진이 없어요', message: '보관함에서 사진을 추가해 시작해 보세요.' },
    undecided: { title: '결정할 사진이 없어요', message: '모든 사진을 남기거나 건너뛰었어요.' },
    kept: {
      title: '아직 남긴 사진이 없어요',
      message: '마음에 드는 사진을 오른쪽으로 밀어 보세요.',
    },
    skipped: {
      title: '아직 건너뛴 사진이 없어요',
      message: '뺄 사진은 왼쪽으로 밀어 보세요. 보관함에는 그대로 있어요.',
    },
    blurry: {
      title: '흐림으로 표시된 사진이 없어요',
      message: 'AI 분석이 흔들리거나 초점이 안 맞은 사진을 찾아요.',
    },
    similar: {
      title: '비슷한 사진이 없어요',
      message: 'AI 분석이 연속 촬영을 묶어 가장 좋은 사진을 고르기 쉽게 해요.',
    },
    hasNotes: {
      title: '아직 메모가 없어요',
      message: '초대한 사람들이 사진마다 메모를 쓸 수 있어요.',
    },
  },
  actions: {
    addPhotos: '사진 추가',
    showAll: '모든 사진 보기',
    runAiReview: 'AI 분석 시작',
    invitePeople: '투표에 초대하기',
    seeResults: '결과 보기',
    reviewUndecided: { other: '미정 %{count}장 보기' },
  },
  summary: {
    completeTitle: '모두 결정했어요',
    endTitle: '마지막 사진이었어요',
    overTarget: { other: '목표 %{targetCount}장보다 %{count}장 많아요.' },
    underTarget: { other: '%{count}장 더 남길 수 있어요.' },
    onTarget: '목표에 딱 맞아요.',
  },
  grid: {
    select: '선택',
    selectedCount: { other: '%{count}장 선택됨' },
    selectAll: '전체 선택',
    deselectAll: '전체 해제',
    selectScene: '장면 선택',
    deselectScene: '선택 해제',
    undated: '날짜 없음',
    clear: '결정 지우기',
    applied: {
      keep: { other: '%{count}장을 남겼어요' },
      skip: { other: '%{count}장을 건너뛰었어요' },
      undecided: { other: '결정 %{count}개를 지웠어요' },
    },
  },
};
