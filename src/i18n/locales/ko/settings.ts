import type { Translations } from '../../messageTypes';

export const settingsMessages: Translations['settings'] = {
  pro: 'Shortroll Pro',
  preferencesGroup: '환경설정',
  privacyGroup: '개인정보 보호',
  version: 'Shortroll %{version}',
  system: '시스템',
  systemDescription: '휴대폰 설정을 따라요',
  language: '언어',
  appearance: {
    title: '화면 모드',
    light: '라이트',
    dark: '다크',
    system: '시스템',
    footnote: '사진을 고를 때는 색이 잘 보이도록 항상 어두운 배경을 사용해요.',
  },
  privacy: {
    title: '휴대폰 밖으로 나가는 정보',
    heading: '원본은 이 휴대폰에만 있어요',
    introduction: '직접 요청하기 전에는 아무것도 업로드되지 않아요. 광고도, 추적도 없어요.',
    localGroup: '휴대폰에만 저장',
    uploadGroup: '선택할 때만 전송',
    footnote:
      '설정에서 클라우드 데이터를 삭제하면 공유한 리뷰와 미리보기, 투표, 메모, 클라우드 분석 결과가 지워져요. 프로젝트는 휴대폰에 그대로 남아요.',
    originals: {
      title: '원본 사진',
      message: '원본과 파일 이름, 촬영 위치는 절대 업로드하지 않아요.',
    },
    decisions: {
      title: '내 결정과 기록',
      message:
        '사진 고르기와 휴대폰 AI 분석은 인터넷 없이 동작해요. 최종 선택은 공개했을 때만, AI 추천은 직접 켰을 때만 리뷰어에게 보여요.',
    },
    signIn: {
      title: '로그인할 때',
      message: '코드를 보내고 계정을 확인하기 위한 이메일 주소.',
    },
    share: {
      title: '공유할 때',
      message:
        '제목, 힌트와 메모, 촬영 간격, 카메라 정보를 뺀 최대 %{longEdge}px 미리보기. 미리보기는 리뷰를 종료하면 바로, 만료되면 7일 뒤에 삭제돼요.',
    },
    join: {
      title: '리뷰에 참여할 때',
      message:
        '입력한 이름, 투표, 메모. 투표는 호스트만 보고, 메모는 리뷰에 참여한 모두가 볼 수 있어요.',
    },
    cloudReview: {
      title: '클라우드 AI 분석을 할 때',
      message:
        '동의한 뒤에 전송되는 작은 미리보기와 촬영 간격. 분석용으로 올린 미리보기는 분석이 끝나면 삭제돼요.',
    },
    pro: {
      title: 'Pro를 활성화할 때',
      message: '스토어 영수증 또는 이용 코드. Shortroll은 결제 정보를 볼 수 없어요.',
    },
  },
  privacyPolicy: '개인정보 처리방침',
  support: {
    title: '도움말',
    contact: '문의하기',
    report: '사진이나 메모 신고하기',
    reportAction: '신고',
    contactSubject: 'Shortroll 문의',
    reportSubject: 'Shortroll 콘텐츠 신고',
    reportPrompt: '어떤 사진이나 메모인지, 무엇이 문제인지 알려 주세요:',
    noMailApp: '설정된 메일 앱이 없어요. %{email} 주소를 복사했어요.',
  },
  licenses: {
    title: '오픈소스 라이선스',
    introduction:
      'Shortroll은 아래 오픈소스 프로젝트로 만들었어요. 만들어 주신 모든 분께 감사드려요.',
  },
};
