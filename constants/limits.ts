// The input limits that the server enforces, for checks before a request. Text lengths are in characters.

export const MAX_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_DESCRIPTION_LENGTH = 4000;

export const MIN_PRICE_UGX = 5000;
export const MAX_PRICE_UGX = 500_000;

export const MAX_MODULE_COUNT = 50;
export const MAX_LESSON_COUNT = 300;
export const MAX_FARM_PHOTO_COUNT = 3;

export const MAX_VIDEO_SIZE_BYTES = 2_000_000_000;
export const MAX_LESSON_DURATION_SEC = 3600;
export const MAX_SHORT_DURATION_SEC = 90;

export const CODE_LENGTH = 6;
