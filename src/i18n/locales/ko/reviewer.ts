import type { Translations } from '../../messageTypes';

export const reviewerMessages: Translations['reviewer'] = {
  join: {
    title: '리뷰에 참여하기',
    invitedTitle: '초대를 받았어요',
    message: '호스트가 보낸 코드를 입력하거나 링크를 붙여 넣으세요. 계정은 필요 없어요.',
    invitedMessage:
      '이름을 입력하고 스와이프로 가장 좋은 사진을 함께 골라 주세요. 계정은 필요 없어요.',
    invitationLabel: '코드 또는 링크',
    invitationPlaceholder: '6자리',
    invalidInvitation: '6자리 코드를 입력하거나 링크 전체를 붙여 넣으세요.',
    paste: '붙여넣기',
    nothingToPaste: '붙여 넣을 코드나 링크가 없어요. 먼저 초대 메시지를 복사하세요.',
    linkAdded: '초대 링크를 추가했어요',
    removeLink: '링크 지우기',
    nameLabel: '내 이름',
    namePlaceholder: '호스트가 알아볼 이름',
    nameRequired: '누가 투표했는지 호스트가 알 수 있게 이름을 입력하세요.',
    privacy: '투표는 호스트만 볼 수 있어요. 메모는 이름과 함께 모두에게 보여요.',
    submit: '리뷰 참여',
    failure: {
      closed: { title: '종료된 리뷰예요', message: '호스트에게 다시 열어 달라고 요청하세요.' },
      review_full: { title: '리뷰 인원이 가득 찼어요', message: '호스트에게 자리를 요청하세요.' },
      join_rate_limited: {
        title: '코드를 너무 많이 틀렸어요',
        message: '초대 링크를 사용하거나 나중에 코드를 다시 입력하세요.',
      },
      network_error: {
        title: '연결할 수 없어요',
        message: '참여하려면 인터넷 연결이 필요해요. 그다음에는 오프라인에서도 투표할 수 있어요.',
      },
    },
  },
  status: {
    finished: '투표 완료',
    roundWaiting: '새 라운드 대기 중',
    shortlistPublished: '최종 선택 공개',
  },
  progress: '%{photoCount}장 중 %{votedCount}장 투표',
  roundLabel: '%{roundNumber}라운드',
  closesAt: '%{time} 종료',
  hostHint: '호스트의 힌트',
  hostName: '호스트',
  noNotes: '아직 메모가 없어요. 작성한 메모는 호스트와 다른 리뷰어가 읽을 수 있어요.',
  photoRemoved: '더 이상 공유되지 않아요',
  earlierVote: { keep: '이전 투표: 남기기', skip: '이전 투표: 건너뛰기' },
  sync: {
    offline: '오프라인',
    savedLocally: '투표는 저장돼요',
    votes: { other: '투표 %{count}개는 나중에 전송돼요' },
    notes: { other: '메모 %{count}개는 나중에 전송돼요' },
    changes: { other: '변경 %{count}개는 나중에 전송돼요' },
  },
  image: {
    lowResolution: '지금은 저해상도예요',
    failed: '사진을 불러오지 못했어요',
    offlineTitle: '아직 받지 않은 사진이에요',
    offlineMessage: '다시 연결되면 표시돼요.',
  },
  download: {
    title: '오프라인 저장',
    message:
      '미리보기를 모두 저장하면 연결 없이도 투표할 수 있어요. 리뷰가 종료되면 이 휴대폰에서 삭제돼요.',
    progress: '%{photoCount}장 중 %{storedCount}장 저장됨',
    start: { other: '사진 %{count}장 다운로드' },
    complete: '오프라인 사용 가능',
    failedTitle: '아직 받지 못한 사진이 있어요',
  },
  actions: {
    finish: '마치기',
    finishAndTell: '마치고 호스트에게 알리기',
    voteOnRemaining: { other: '남은 사진 %{count}장 투표하기' },
    startRound: '%{roundNumber}라운드 시작',
    showAllPhotos: '모든 사진 보기',
    showShortlist: '최종 선택 보기',
    enterCode: '새 코드 입력',
  },
  summary: { completeTitle: '모든 사진에 투표했어요' },
  finishDialog: {
    title: '지금 마칠까요?',
    message: {
      other:
        '사진 %{count}장에는 투표하지 않았어요. 그래도 괜찮아요. 호스트에게 완료로 표시되고, 리뷰가 종료되기 전까지 다시 돌아올 수 있어요.',
    },
    cancel: '계속 투표하기',
  },
  finished: {
    title: '%{name} 님, 고마워요!',
    message: '호스트에게 투표가 전달됐어요. 리뷰가 종료되기 전까지 바꿀 수 있어요.',
    unsentMessage: '투표는 이 휴대폰에 저장됐어요. 다시 연결되면 호스트에게 전달돼요.',
  },
  round: {
    title: '%{roundNumber}라운드가 기다리고 있어요',
    message: {
      other:
        '호스트가 사진 %{count}장을 한 번 더 봐 달라고 했어요. 바꾸기 전까지는 이전 투표가 유지돼요.',
    },
    firstVoteMessage: {
      other: '호스트가 최종 선택을 위해 사진 %{count}장에 투표해 달라고 했어요.',
    },
  },
  shortlist: {
    title: '최종 선택',
    readyTitle: '최종 선택이 나왔어요',
    readyMessage: { other: '덕분에 호스트가 사진 %{count}장을 골랐어요.' },
    keptCount: { other: '내가 고른 사진 %{count}장' },
    keptPhotoLabel: '사진 %{number}, 내가 고른 사진',
    emptyTitle: '아직 최종 선택이 없어요',
    emptyMessage: '호스트가 공개하면 여기에 표시돼요.',
  },
  closed: {
    title: '종료된 리뷰예요',
    message:
      '투표가 끝나 이 휴대폰에서 미리보기를 삭제했어요. 호스트가 다시 공유하면 새 코드나 링크를 사용하세요.',
    missedVotes: { other: '투표 %{count}개가 종료 전에 전송되지 않았어요' },
    missedNotes: { other: '메모 %{count}개가 종료 전에 전송되지 않았어요' },
    missedMessage: '이 휴대폰에 보관했다가 리뷰가 다시 열리면 전송해요.',
  },
  empty: { title: '아직 사진이 없어요', message: '호스트가 업로드하면 여기에 표시돼요.' },
  notFound: {
    title: '참여하지 않은 리뷰예요',
    message: '이 휴대폰에는 없어요. 호스트의 코드나 링크로 참여할 수 있어요.',
  },
};
