import type { Translations } from '../../messageTypes';

export const exportMessages: Translations['export'] = {
  title: '내보내기',
  keptCount: { other: '남긴 사진 %{count}장' },
  intro: '원본은 옮기거나 바꾸지 않아요.',
  formatLabel: '내보낼 형식',
  formats: {
    album: {
      name: '앨범',
      description: '사진 보관함에서 바로 인화하거나 올려요.',
      start: '앨범 저장',
      running: '앨범을 저장하고 있어요',
      done: '앨범이 준비됐어요',
    },
    zip: {
      name: '원본 ZIP',
      description: '원본 화질 그대로 보내거나 백업해요.',
      start: 'ZIP 만들기',
      running: 'ZIP을 만들고 있어요',
      done: 'ZIP이 준비됐어요',
    },
    csv: {
      name: 'CSV 스프레드시트',
      description: '파일 이름과 투표 결과를 담아요.',
      start: 'CSV 만들기',
      running: 'CSV를 만들고 있어요',
      done: 'CSV가 준비됐어요',
    },
  },
  empty: {
    title: '아직 남긴 사진이 없어요',
    message: '마음에 드는 사진을 남긴 다음 앨범, ZIP, 스프레드시트로 저장해 보세요.',
    action: '사진 고르기',
  },
  access: {
    permission_denied: {
      title: '사진에 접근할 수 없어요',
      message: '내보내려면 사진 접근을 허용해 주세요. CSV는 허용하지 않아도 돼요.',
    },
    full_access_required: {
      title: '앨범에는 전체 접근이 필요해요',
      message: 'Shortroll은 허용한 사진만 볼 수 있어요. ZIP과 CSV는 전체 접근 없이도 돼요.',
    },
    allow: '접근 허용',
    openSettings: '설정 열기',
  },
  outOfSpace: {
    title: '저장 공간이 부족해요',
    withSize: '내보내려면 여유 공간이 %{size} 필요해요. 공간을 확보한 뒤 다시 시도해 주세요.',
    withoutSize: '휴대폰 저장 공간이 가득 찼어요. 공간을 확보한 뒤 다시 시도해 주세요.',
  },
  failure: { title: '내보내기를 마치지 못했어요', message: '사진은 안전해요. 다시 시도해 주세요.' },
  progress: {
    checking: '원본을 가져오고 있어요',
    count: '%{totalCount}장 중 %{processedCount}장',
    remaining: '약 %{duration} 남음',
    stayOpen: '끝날 때까지 Shortroll을 열어 두세요.',
  },
  cancelled: '내보내기를 취소했어요',
  albumCancelled: '중지했어요. 앨범을 다시 저장하면 나머지가 추가돼요.',
  leave: {
    title: '내보내기를 중지할까요?',
    message: '이 화면을 나가면 계속할 수 없어요.',
    confirm: '내보내기 중지',
    cancel: '계속 내보내기',
  },
  result: {
    album: { other: '사진 보관함의 “%{title}” 앨범에 %{count}장이 있어요.' },
    alreadyInAlbum: { other: '%{count}장은 이미 있어서 다시 추가하지 않았어요.' },
    zip: { other: '원본 %{count}장을 화질 그대로 담았어요.' },
    csv: { other: '사진 %{count}장의 투표와 내 결정을 담았어요.' },
    parts: '최대 2GB씩 나눴어요. 하나씩 공유해 주세요. 각 파일은 따로 열 수 있어요.',
    share: '공유 또는 저장',
    sharePart: '%{partCount}개 중 %{partNumber}번째 공유',
    opened: '공유 화면에서 열었어요',
    noneTitle: '내보낸 사진이 없어요',
    noneMessage: '남긴 사진을 한 장도 담지 못했어요.',
    back: '내보내기로 돌아가기',
  },
  omissions: {
    title: { other: '사진 %{count}장이 빠졌어요' },
    showMore: '더 보기',
    missing: {
      title: '원본 없음',
      advice: '사진 보관함에 없어요. 최근 삭제된 항목을 확인한 뒤 다시 내보내세요.',
    },
    not_allowed: {
      title: '접근 불가',
      advice: '허용하지 않았거나 삭제된 사진이에요. 전체 접근을 허용한 뒤 다시 내보내세요.',
    },
    in_cloud: { title: '아직 iCloud에 있음', advice: '인터넷에 연결한 뒤 다시 내보내세요.' },
    unreadable: {
      title: '복사하지 못함',
      advice: '다시 내보내 보세요. 계속 안 되면 파일이 손상됐을 수 있어요.',
    },
    too_large: { title: '2GB 초과', advice: '사진 보관함에서 바로 공유해 주세요.' },
  },
};
