export const MAX_PHOTOS_PER_PROJECT = 1000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 500;
export const MAX_HOST_HINT_LENGTH = 200;

export const PREVIEW_LONG_EDGE = 1600;
export const PREVIEW_JPEG_QUALITY = 0.7;

export const API_TIMEOUT_MS = 15_000;
export const POLL_INTERVAL_MS = 5000;
