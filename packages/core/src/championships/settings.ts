export const DEFAULT_POINTS_TABLE: readonly number[] = [10, 7, 5, 3, 1];

// The server enforces the same values in its request schemas.
export const MAX_ROUND_COUNT = 20;
export const MAX_POSITION_POINTS = 1000;
/** For the name of a championship and of a round. */
export const MAX_TITLE_LENGTH = 40;
