export const MAX_MIXES = 100;
export const MAX_NAME_LENGTH = 40;
export const MAX_BACKUP_MB = 200;
export const PROGRESS_WEEKS = 8;
