import type { Translations } from '../../messageTypes';

export const projectsMessages: Translations['projects'] = {
  joinReview: '리뷰 참여',
  offlineRefresh: '오프라인 상태예요. 다시 연결되면 리뷰가 업데이트돼요.',
  empty: {
    title: '아직 프로젝트가 없어요',
    message: '행사 사진을 담고, 한 장씩 살펴보며 가장 좋은 사진을 함께 골라 보세요.',
  },
  status: {
    local: '이 휴대폰에만 있음',
    uploading: '업로드 중',
    interrupted: '업로드 중단됨',
    shared: '리뷰 진행 중',
    reviewing: { other: '%{count}명 리뷰 중' },
    joined: '참여 중',
    closed: '리뷰 종료',
  },
  counts: {
    kept: { other: '남김 %{count}' },
    skipped: { other: '건너뜀 %{count}' },
    undecided: { other: '미정 %{count}' },
    progress: '%{percent} 결정됨',
  },
  menu: {
    open: '%{title} 옵션',
    rename: '이름 바꾸기',
    delete: '프로젝트 삭제',
    remove: '이 휴대폰에서 제거',
  },
  titleField: { label: '제목', placeholder: '결혼식, 생일, 여행…' },
  renameTitle: '프로젝트 이름 바꾸기',
  deletion: {
    title: '‘%{title}’ 프로젝트를 삭제할까요?',
    localMessage: '이 프로젝트에서 내린 결정이 사라져요. 사진은 보관함에 그대로 있어요.',
    sharedMessage:
      '내 결정과 리뷰 링크, 모든 미리보기, 투표, 메모가 모두에게서 삭제돼요. 사진은 보관함에 그대로 있어요.',
    done: '프로젝트를 삭제했어요',
    pendingTitle: { other: '클라우드 삭제 %{count}건 대기 중' },
    pendingMessage:
      '이 휴대폰이 Shortroll에 연결될 때까지 리뷰어가 미리보기를 볼 수 있어요. 계속 시도할게요.',
    signInMessage: '공유한 계정으로 로그인할 때까지 리뷰어가 미리보기를 볼 수 있어요.',
    signIn: '로그인',
  },
  removal: {
    title: '‘%{title}’ 리뷰를 제거할까요?',
    message: '이 휴대폰에서만 제거돼요. 이미 보낸 투표와 메모는 호스트에게 남아요.',
    unsentWarning: { other: '보내지 않은 투표와 메모 %{count}개가 사라져요.' },
    confirm: '제거',
    done: '리뷰를 제거했어요',
  },
  unsent: {
    title: { other: '아직 보내지 않은 투표와 메모 %{count}개' },
    message: '모두 이 휴대폰에 저장되어 있고, 다시 연결되면 전송돼요.',
  },
  create: {
    prompt: '시작할 사진을 선택하세요',
    confirm: { other: '사진 %{count}장으로 시작' },
  },
  addPhotos: {
    title: '사진 추가',
    prompt: '추가할 사진을 선택하세요',
    confirm: { other: '사진 %{count}장 추가' },
    done: { other: '사진 %{count}장을 추가했어요' },
    fullTitle: '프로젝트가 가득 찼어요',
    fullMessage:
      '프로젝트에는 사진을 %{limit}장까지 담을 수 있어요. 나머지는 새 프로젝트에 담아 주세요.',
  },
};
