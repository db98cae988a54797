export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 4_000;
export const MAX_PURPOSE_LENGTH = 500;

export const MAX_REQUESTED_AMOUNT = 100_000_000;
export const MAX_SANCTIONED_AMOUNT = 1_000_000_000;
export const SANCTION_WARNING_RATIO = 1.5;

export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 60;

/** The server's trigram index cannot serve a shorter term. */
export const MIN_SEARCH_LENGTH = 3;
export const MAX_PAGE_SIZE = 100;
export const MAX_REASSIGNMENT_COUNT = 500;
export const MAX_UNATTENDED_DAYS = 365;

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_EDGE_PIXELS = 2_000;

/** iOS keeps 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;
/** AsyncStorage on Android holds 6 MB in total, and the write queue must always fit. */
export const MAX_CACHE_BYTES = 1_400_000;
