// firestore.rules repeats the bounds of stored fields; tests/rules keeps the two equal.

export const MIN_ITEM_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_BARCODE_LENGTH = 64;
export const MAX_PHOTO_COUNT = 5;

export const MAX_AMOUNT_MINOR = 1_000_000_000_000;
export const MAX_QUANTITY = 100_000;
export const MAX_STOCK = 1_000_000;
export const MAX_SALE_LINE_COUNT = 100;

export const MAX_PHOTO_EDGE_PX = 1280;
export const TARGET_PHOTO_BYTES = 200 * 1024;
export const MAX_UPLOAD_BYTES = 512 * 1024;
export const MAX_UPLOADS_PER_DAY = 2000;

export const MAX_SEARCH_TEXT_LENGTH = 100;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * 60_000;
export const SIGN_IN_CODE_INTERVAL_MS = 60_000;
export const MAX_SIGN_IN_ATTEMPTS = 5;
export const MAX_SIGN_IN_CODES_PER_DAY = 10;

export const REPORT_COUNT_TO_HIDE = 3;
export const MAX_COUNTED_REPORTS_PER_DAY = 5;

/** City and store item counts stop at this value and are displayed as "10 000+". */
export const MAX_COUNTED_ITEMS = 10_000;
