import type { Translations } from '../../messageTypes';

export const accountMessages: Translations['account'] = {
  signIn: '로그인',
  signInDescription: '공유하거나 Pro를 구매할 때만 필요해요',
  signedIn: '로그인됨',
  offline: '오프라인 상태예요. 인터넷에 연결한 뒤 계속해 주세요.',
  email: {
    title: {
      share: '로그인하고 공유하기',
      pro: '로그인하고 Pro 시작하기',
      account: 'Shortroll에 로그인',
    },
    message:
      '비밀번호는 필요 없어요. 이메일로 6자리 코드를 보내 드리고, 처음이라면 계정도 만들어 드려요.',
    expiredTitle: '로그아웃되었어요',
    expiredMessage: '다시 로그인하면 하던 작업을 이어갈 수 있어요.',
    label: '이메일',
    placeholder: 'name@example.com',
    privacy: '리뷰어에게는 이메일이 보이지 않고, 리뷰어는 계정이 없어도 돼요.',
    submit: '코드 보내기',
  },
  code: {
    title: '이메일을 확인해 주세요',
    message: '%{email} 주소로 코드를 보냈어요. %{minutes}분 동안 쓸 수 있어요.',
    label: '6자리 코드',
    resend: '새 코드 보내기',
    resendCountdown: '%{seconds}초 후 새 코드 보내기',
    resent: '새 코드를 보냈어요',
    changeEmail: '다른 이메일 사용',
  },
  signOut: {
    label: '로그아웃',
    title: '로그아웃할까요?',
    message:
      '프로젝트는 이 휴대폰에 남고 공유한 리뷰도 계속 열려 있어요. 새 투표는 다시 로그인하면 받을 수 있어요.',
    pendingDeletions: {
      other:
        '삭제한 리뷰 %{count}개가 아직 클라우드에 있어요. 지금 로그아웃하면 다시 로그인할 때까지 남아 있어요.',
    },
  },
  deletion: {
    deletedTitle: '영구 삭제되는 항목',
    retainedTitle: '이 휴대폰에 남는 항목',
    items: {
      account: '계정과 이메일 주소',
      shares: '모든 리뷰 링크와 코드',
      previews: '업로드한 모든 미리보기',
      feedback: '클라우드의 투표와 메모',
      originals: '원본 사진',
      projects: '프로젝트와 결정',
      receivedFeedback: '이미 받은 투표와 메모',
    },
    confirmMessage: '리뷰어는 즉시 접근할 수 없게 되고, 되돌릴 수 없어요.',
    cloudData: {
      label: '클라우드 데이터 삭제',
      message: 'Shortroll에 올린 모든 데이터를 삭제해요. 계정과 Pro는 유지돼요.',
      confirmTitle: '클라우드 데이터를 삭제할까요?',
      done: '클라우드 데이터를 삭제했어요',
    },
    account: {
      label: '계정 삭제',
      message:
        '계정과 업로드한 모든 데이터를 삭제해요. 구매한 Pro는 나중에 새 계정으로 복원할 수 있어요.',
      confirmTitle: '계정을 삭제할까요?',
      done: '계정을 삭제했어요',
    },
  },
};
