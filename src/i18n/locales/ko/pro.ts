import type { Translations } from '../../messageTypes';

export const proMessages: Translations['pro'] = {
  accessCode: '이용 코드',
  row: {
    offerDescription: '클라우드 AI, 내보내기, 기록',
    holderDescription: '이용 코드 보기',
    active: '사용 중',
  },
  signOutNotice: '구매한 Pro는 이 계정에 연결되어 있어요. 다시 로그인하면 돌아와요.',
  locked: {
    unlock: 'Pro로 잠금 해제',
    footnote: '한 번만 결제하거나 코드를 입력하세요',
  },
  features: {
    cloudAi: {
      name: '클라우드 AI 분석',
      summary: '감은 눈, 흐린 얼굴, 베스트 컷',
      location: '프로젝트의 AI 분석에서',
      continue: 'AI 분석으로 이동',
    },
    export: {
      name: '앨범, CSV, ZIP 내보내기',
      summary: '남긴 사진을 원본 화질로',
      location: '프로젝트의 내보내기에서',
      lockedTitle: '고른 사진을 어디로든',
      lockedMessage: '남긴 사진을 앨범, 투표 결과 표, 원본 ZIP 파일로 저장해요.',
      continue: '내보내기로 이동',
    },
    history: {
      name: '리뷰 기록',
      summary: '모든 결정과 투표를 날짜별로',
      location: '기록 탭에서',
      lockedTitle: '고른 과정을 돌아보세요',
      lockedMessage:
        '모든 결정, 투표, AI 분석, 내보내기를 날짜별로 봐요. 지금까지의 기록도 이미 저장되어 있어요.',
      continue: '기록으로 이동',
    },
  },
  plans: {
    free: '무료',
    pro: 'Pro',
    review: '함께 고르고 투표하기',
    deviceHints: '휴대폰 힌트',
    inBoth: '무료와 Pro에 모두 포함',
    proOnly: 'Pro 전용',
  },
  offer: {
    title: '고른 사진이\n앨범이 되기까지',
    message: '한 번만 결제하고 휴대폰 %{phoneCount}대와 더 나눠 쓰세요.',
    buy: 'Pro 구매',
    buyForPrice: 'Pro 구매 · %{price}',
    confirmPurchase: '잠금 해제 마치기',
    restore: '구매 복원',
    running: {
      purchase: '구매 진행 중…',
      restore: '구매 내역 확인 중…',
    },
    signedOutFootnote: '구독이 아니에요. 구매하려면 이메일로 로그인해요.',
    signedInFootnote: '구독이 아니에요. Pro는 %{email} 계정에 추가돼요.',
  },
  notices: {
    offline: {
      title: '오프라인 상태예요',
      message: '구매하거나 코드를 쓰려면 인터넷에 연결하세요.',
    },
    storeUnavailable: {
      title: '지금은 구매할 수 없어요',
      message: '나중에 다시 시도하거나 코드를 입력하세요.',
    },
    pending: {
      title: '승인을 기다리는 중이에요',
      message: '결제가 완료되면 Pro가 열려요.',
    },
    unconfirmed: {
      title: '결제가 완료됐어요',
      message: '아직 Pro를 열지 못해 계속 시도할게요. 다시 결제되지는 않아요.',
    },
    cancelled: {
      title: '구매를 취소했어요',
      message: '결제되지 않았어요.',
    },
    refused: {
      title: '스토어에서 결제를 거절했어요',
      message: '결제 수단을 확인하고 다시 시도하세요.',
    },
    nothingToRestore: {
      title: '복원할 구매가 없어요',
      message: '구매할 때 쓴 스토어 계정이나 이메일을 사용하세요.',
    },
  },
  success: {
    title: 'Pro가 열렸어요',
    message: '모든 프로젝트에서 바로 쓸 수 있어요.',
    showCode: '내 이용 코드 보기',
  },
  holder: {
    title: 'Pro 사용 중',
    source: {
      purchase: '로그인한 모든 휴대폰에서 쓸 수 있어요.',
      code: '이용 코드로 이 휴대폰에서 잠금 해제했어요.',
    },
    copyCode: '이용 코드 %{code} 복사',
    codeCopied: '이용 코드를 복사했어요',
    usesLeft: {
      other: '%{count}회 중 %{remainingCount}회 남음',
    },
    codeExplanation:
      '한 번 쓸 때마다 휴대폰 한 대에서 Pro를 계속 쓸 수 있어요. 계정은 필요 없어요.',
    codeUsedUp: '이 코드는 더 쓸 수 없어요. 이미 입력한 사람은 Pro를 계속 쓸 수 있어요.',
    offline: '오프라인 상태예요. Pro는 계속 쓸 수 있지만 남은 횟수는 다를 수 있어요.',
    shareCode: '내 이용 코드 공유',
    shareMessage:
      'Shortroll Pro 이용 코드예요.\n\n%{code}\n\nShortroll에서 설정 > Shortroll Pro > 코드 입력을 열고 이 메시지를 붙여넣으세요.',
  },
  redeem: {
    label: '코드 입력',
    title: '이용 코드 입력',
    message: '공유받은 코드로 이 휴대폰에서 Pro를 열어요. 계정은 필요 없어요.',
    placeholder: '영문·숫자 %{length}자',
    clear: '코드 지우기',
    paste: '붙여넣기',
    pasteHint: '메시지 전체를 붙여넣어도 코드를 찾아 드려요.',
    nothingToPaste: '클립보드에 이용 코드가 없어요. 먼저 복사하세요.',
    submit: 'Pro 잠금 해제',
    limitTitle: '코드 사용 한도에 도달했어요',
    limitMessage: '이 코드는 더 쓸 수 없어요. 다른 코드를 받거나 돌아가서 Pro를 구매하세요.',
  },
};
