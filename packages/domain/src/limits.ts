export const MAX_AMOUNT = 1e12;
/** In hundredths this is 10¹⁵, which a JavaScript number holds exactly. */
export const MAX_BALANCE = 1e13;
export const MAX_QUANTITY = 1e7;
export const MAX_TRIP_COUNT = 1e4;
export const MAX_WORKER_COUNT = 200;
export const MAX_BAG_KG = 5000;
export const MAX_DENSITY = 25;
export const MAX_RATE_PCT = 1000;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores every byte after this. */
export const MAX_PASSWORD_BYTES = 72;
export const MIN_DATE = '2000-01-01';
