import type { Translations } from '../../messageTypes';

export const libraryMessages: Translations['library'] = {
  recents: '최근 항목',
  albums: '앨범',
  noAlbums: '이 휴대폰에 다른 앨범이 없어요.',
  limitedAlbums: '모든 앨범을 보려면 설정에서 사진 전체 접근을 허용해 주세요.',
  dates: '날짜',
  searchPhotos: '사진 검색',
  selectAll: '전체 선택',
  clearSelection: '선택 해제',
  selectionCleared: '선택을 해제했어요',
  selectDay: '이 날짜 선택',
  deselectDay: '이 날짜 해제',
  undated: '날짜 없음',
  partialPhotoCount: '사진 %{photoCount}장 이상',
  alreadyAdded: '추가됨',
  pageFailed: '사진을 더 불러오지 못했어요.',
  unidentifiedPhotos: {
    other: '사진 %{count}장을 추가하지 못했어요. Shortroll의 접근을 허용한 뒤 다시 시도해 주세요.',
  },
  limit: {
    title: '최대 장수에 도달했어요',
    message:
      '프로젝트에는 사진을 %{limit}장까지 담을 수 있어요. 다른 사진을 담으려면 일부를 해제해 주세요.',
  },
  permission: {
    requestTitle: '내 사진에서 골라 보세요',
    requestMessage:
      '보관함을 보여 드리려면 접근 권한이 필요해요. 원본은 바꾸거나 삭제하거나 업로드하지 않아요.',
    request: '계속',
    deniedTitle: '사진 접근이 꺼져 있어요',
    deniedMessage:
      '사진을 고르려면 Shortroll이 사진을 볼 수 있어야 해요. 설정에서 접근을 허용한 뒤 돌아와 주세요.',
    openSettings: '설정 열기',
    limitedMessage: '허용한 사진만 보여요.',
    manageSelection: '사진 더 허용하기',
  },
  empty: {
    libraryTitle: '이 휴대폰에 사진이 없어요',
    libraryMessage: '사진을 찍거나 저장하면 여기에 나타나요.',
    limitedTitle: '아직 허용한 사진이 없어요',
    limitedMessage: 'Shortroll이 볼 수 있는 사진을 고르면 여기에 나타나요.',
    filterTitle: '여기에는 사진이 없어요',
    filterMessage: '다른 앨범이나 날짜를 골라 보세요.',
    clearFilter: '모든 사진 보기',
  },
  calendar: {
    instruction: '첫날과 마지막 날을 차례로 누르세요.',
    previousMonth: '이전 달',
    nextMonth: '다음 달',
    previousYear: '이전 해',
    nextYear: '다음 해',
    apply: '사진 보기',
    presets: {
      anyDate: '모든 날짜',
      today: '오늘',
      yesterday: '어제',
      lastWeekend: '지난 주말',
      last7Days: '최근 7일',
      last30Days: '최근 30일',
    },
  },
  discard: {
    title: '선택을 취소할까요?',
    message: '여기서 고른 내용은 저장되지 않아요. 사진은 보관함에 그대로 있어요.',
    confirm: '선택 취소',
    cancel: '계속 고르기',
  },
};
