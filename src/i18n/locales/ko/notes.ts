import type { Translations } from '../../messageTypes';

export const notesMessages: Translations['notes'] = {
  title: '메모',
  noteCount: { other: '메모 %{count}개' },
  you: '나',
  reply: '답글',
  photoNumber: '사진 %{number}',
  inputLabel: '메모 추가',
  send: '메모 보내기',
  delivery: { unsent: '전송 대기 중', rejected: '보내지 못했어요. 나에게만 보여요.' },
  deletion: {
    label: '%{name}의 메모 삭제',
    title: '이 메모를 삭제할까요?',
    message: '리뷰에 참여한 모두에게서 사라져요.',
  },
  discard: {
    title: '메모를 버릴까요?',
    message: '아직 보내지 않은 메모예요.',
    confirm: '버리기',
    cancel: '계속 쓰기',
  },
  empty: {
    title: '아직 메모가 없어요',
    message: '리뷰어가 사진에 메모를 남기면 몇 초 안에 여기에 나타나요.',
    action: '공유 관리',
    photoMessage: '이 사진에는 아직 메모가 없어요.',
  },
  notShared: {
    title: '아직 공유하지 않았어요',
    message: '프로젝트를 공유하면 초대한 사람들이 사진마다 투표하고 메모를 남길 수 있어요.',
    action: '프로젝트 공유',
    photoMessage: '이 사진이 열린 리뷰에 있을 때 메모를 쓸 수 있어요.',
  },
  offline: '오프라인 상태예요. 다시 연결되면 메모가 동기화돼요.',
};
