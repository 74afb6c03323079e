import type { Translations } from '../../messageTypes';

export const errorsMessages: Translations['errors'] = {
  unknown: '문제가 생겼어요. 다시 시도해 주세요.',
  loadFailedTitle: '불러오지 못했어요',
  noConnectionTitle: '연결할 수 없어요',
  startup: {
    title: 'Shortroll을 시작하지 못했어요',
    message: '사진은 안전해요. 휴대폰에 저장 공간이 있는지 확인하고 다시 시도해 주세요.',
  },
  render: {
    title: '문제가 생겼어요',
    message: '사진과 결정은 안전해요. 다시 시도하거나 Shortroll을 닫았다가 열어 주세요.',
  },
  notFound: {
    title: '페이지를 찾을 수 없어요',
    message: '링크가 잘렸을 수 있어요. 초대를 받았다면 리뷰 코드로 참여할 수 있어요.',
    openProjects: '프로젝트로 이동',
    enterCode: '코드 입력',
  },
  input: {
    required: '내용을 입력해 주세요.',
    too_long: '%{maxLength}자 이내로 입력해 주세요.',
    invalid_characters: '저장할 수 없는 문자가 있어요. 다시 입력해 주세요.',
    invalid_email: 'name@example.com 형식의 이메일 주소를 입력해 주세요.',
    invalid_code: '코드 형식이 맞지 않아요. 확인하고 다시 시도해 주세요.',
    out_of_range: '숫자가 너무 크거나 작아요.',
  },
  preview: {
    permission_denied: '사진을 열 수 없어요. 휴대폰 설정에서 사진 접근을 허용해 주세요.',
    out_of_space: '휴대폰 저장 공간이 부족해요. 공간을 비우고 다시 시도해 주세요.',
  },
  api: {
    network_error: 'Shortroll에 연결할 수 없어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
    timeout: '시간이 너무 오래 걸렸어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
    unexpected_response:
      '예상하지 못한 응답을 받았어요. 로그인이 필요한 Wi-Fi라면 로그인한 뒤 다시 시도해 주세요.',
    invalid_request: '보내지 못했어요. 입력한 내용을 확인하거나 앱을 업데이트해 주세요.',
    unauthorized: '로그아웃되었어요. 계속하려면 다시 로그인해 주세요.',
    forbidden: '이 리뷰에서는 그 작업을 할 권한이 없어요.',
    not_found: '찾을 수 없어요. 삭제되었을 수 있어요.',
    conflict: '그사이 변경된 내용이 있어요. 뒤로 갔다가 다시 시도해 주세요.',
    payload_too_large: '한 번에 보내기에는 너무 많아요. 사진 수를 줄여 보세요.',
    rate_limited: '시도가 너무 많았어요. 몇 분 뒤에 다시 시도해 주세요.',
    internal_error: '서버에 문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
    database_unavailable: 'Shortroll을 잠시 사용할 수 없어요. 잠시 후 다시 시도해 주세요.',
    storage_unavailable: '미리보기를 잠시 사용할 수 없어요. 잠시 후 다시 시도해 주세요.',
    mail_unavailable: '이메일을 보내지 못했어요. 주소를 확인하고 잠시 후 다시 시도해 주세요.',
    invalid_sign_in_code: '코드가 맞지 않아요. 가장 최근 이메일을 확인해 주세요.',
    sign_in_code_expired: '코드가 만료되었어요. 새 코드를 요청해 주세요.',
    too_many_attempts: '시도 횟수를 초과했어요. 잠시 후 새 코드를 요청해 주세요.',
    closed: '종료된 리뷰예요. 호스트에게 다시 열어 달라고 요청해 보세요.',
    invitation_not_found:
      '리뷰를 찾을 수 없어요. 코드를 확인하거나 호스트에게 새 링크를 요청해 주세요.',
    review_full: '리뷰 정원이 찼어요. 호스트에게 자리를 요청해 주세요.',
    join_rate_limited:
      '잘못된 코드가 너무 많았어요. 초대 링크를 사용하거나 나중에 다시 시도해 주세요.',
    preview_not_jpeg: '지원하지 않는 형식의 미리보기가 있어요. 다시 시도해 주세요.',
    preview_too_large: '너무 큰 미리보기가 있어요. 그 사진을 빼고 다시 시도해 주세요.',
    preview_corrupt: '손상된 미리보기가 있어요. 다시 시도해 주세요.',
    previews_missing: '아직 올라가지 않은 미리보기가 있어요. 업로드를 이어서 진행해 주세요.',
    storage_quota_exceeded:
      '클라우드 저장 공간이 가득 찼어요. 이전 리뷰를 종료해 공간을 확보해 주세요.',
    note_limit_reached: '이 리뷰에 남길 수 있는 메모 수를 초과했어요.',
    pro_required: 'Shortroll Pro가 필요해요.',
    invalid_access_code: '유효하지 않은 이용 코드예요. 확인하고 다시 시도해 주세요.',
    code_limit_reached:
      '코드 사용 한도에 도달했어요. 이 코드는 더 이상 다른 휴대폰에서 쓸 수 없어요.',
    invalid_receipt: '스토어에서 구매를 확인하지 못했어요. 구매 복원을 시도해 보세요.',
    receipt_refunded: '환불된 구매라서 Pro를 사용할 수 없어요.',
    receipt_pending: '결제가 아직 진행 중이에요. 완료되면 Pro가 활성화돼요.',
    receipt_already_used: '다른 계정의 구매예요. 구매할 때 사용한 이메일로 로그인해 주세요.',
    purchases_unavailable:
      '지금은 구매를 확인할 수 없어요. 결제했다면 나중에 구매를 복원해 주세요.',
    ai_quota_exceeded:
      '오늘의 클라우드 분석 한도에 도달했어요. 내일 다시 시도하거나 휴대폰 분석을 사용해 보세요.',
  },
};
