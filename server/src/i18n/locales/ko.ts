import type { en } from './en';

export const ko: typeof en = {
  emailSubject: 'Shortroll 로그인 코드: %{code}',
  emailHeading: '로그인 코드',
  emailInstruction: 'Shortroll에 이 코드를 입력해 로그인하세요.',
  emailLifetime: '%{minutes}분 동안 한 번만 사용할 수 있어요.',
  emailFooter:
    '코드를 요청하지 않았다면 이 메일은 무시해도 돼요. 코드 없이는 아무도 로그인할 수 없어요.',

  invitation: '가장 좋은 사진을 함께 골라 주세요',
  photoCount: { one: '사진 %{count}장', other: '사진 %{count}장' },
  closingTime: '%{relativeTime} 마감',
  openApp: 'Shortroll에서 열기',
  codeInstruction: '또는 앱에 이 코드를 입력하세요',
  installApp: '아직 앱이 없나요?',
  privacy: '계정은 필요 없어요. 사진은 앱에서만 볼 수 있어요.',
  closedHeading: '종료된 리뷰예요',
  closedText: '초대한 분에게 다시 열어 달라고 요청하세요.',
  unknownHeading: '사용할 수 없는 링크예요',
  unknownText: '링크가 잘렸거나 바뀌었을 수 있어요. 초대한 분에게 새 링크를 요청하세요.',
};
