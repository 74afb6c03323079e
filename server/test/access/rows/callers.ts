import type { AccessCallers } from '../accessRow';

export const ACCESS_CALLERS: AccessCallers = {
  anonymous: () => undefined,
  otherHost: ({ otherShare }) => otherShare.token,
  otherReviewer: ({ otherReviewer }) => otherReviewer.token,
  removedReviewer: ({ removedReviewer }) => removedReviewer.token,
  reviewer: ({ reviewer }) => reviewer.token,
  host: ({ share }) => share.token,
};
