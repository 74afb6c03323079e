import type { Translations } from '../../messageTypes';

export const commonMessages: Translations['common'] = {
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  done: '완료',
  save: '저장',
  delete: '삭제',
  undo: '실행 취소',
  retry: '다시 시도',
  keep: '남기기',
  skip: '건너뛰기',
  loading: '불러오는 중',
  photoCount: { other: '사진 %{count}장' },
  tabs: {
    projects: '프로젝트',
    history: '기록',
    settings: '설정',
    newProject: '새 프로젝트',
  },
  today: '오늘',
  yesterday: '어제',
  justNow: '방금',
  timeAgo: {
    minutes: { other: '%{count}분 전' },
    hours: { other: '%{count}시간 전' },
    days: { other: '%{count}일 전' },
  },
  timeUntil: {
    minutes: { other: '%{count}분 후' },
    hours: { other: '%{count}시간 후' },
    days: { other: '%{count}일 후' },
  },
  duration: {
    seconds: { other: '%{count}초' },
    minutes: { other: '%{count}분' },
    hours: { other: '%{count}시간' },
    days: { other: '%{count}일' },
  },
  originalsStay: '원본은 이 휴대폰에만 있어요',
  discardChanges: {
    title: '변경 내용을 버릴까요?',
    message: '아직 저장하지 않았어요.',
    confirm: '버리기',
    cancel: '계속 수정하기',
  },
};
