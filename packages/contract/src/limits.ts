export const MAX_PHOTOS_PER_PROJECT = 1000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 500;
export const MAX_HOST_HINT_LENGTH = 200;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const SHARE_CODE_LENGTH = 6;
export const MIN_EXPIRY_DAYS = 1;
export const MAX_EXPIRY_DAYS = 30;
export const DEFAULT_EXPIRY_DAYS = 7;
export const MAX_REVIEWERS_PER_SHARE = 200;
export const MAX_NOTES_PER_AUTHOR = 2000;
export const MAX_VOTES_PER_BATCH = 200;
export const MAX_CHANGES_PER_PAGE = 1000;

export const ACCESS_CODE_LENGTH = 16;
export const DEFAULT_REDEEM_LIMIT = 5;

export const MAX_AI_PHOTOS_PER_RUN = 500;
export const MAX_AI_PHOTOS_PER_DAY = 2000;

export const PREVIEW_LONG_EDGE = 1600;
export const PREVIEW_JPEG_QUALITY = 0.7;
export const MAX_PREVIEW_BYTES = 5 * 1024 * 1024;
export const THUMBNAIL_LONG_EDGE = 320;

export const API_TIMEOUT_MS = 15_000;
export const POLL_INTERVAL_MS = 5000;
