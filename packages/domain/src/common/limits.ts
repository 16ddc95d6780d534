export const MAX_PLAYER_COUNT = 400;
export const MAX_PLAYER_NAME_LENGTH = 60;
/** Applies to the name of a group, a tournament or a cycle, and to an activity. */
export const MAX_TITLE_LENGTH = 40;
export const MAX_SCORE = 99;
export const MAX_TIME_LIMIT_MIN = 99;
export const MAX_COURT_COUNT = 40;
export const MAX_ROSTER_BYTES = 2_000_000;
export const MAX_ROSTER_ROW_COUNT = 5_000;
export const MAX_BACKUP_BYTES = 50_000_000;
export const MAX_GROUP_RECORD_BYTES = 1_500_000;
