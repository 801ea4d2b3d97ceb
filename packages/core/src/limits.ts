// The server enforces the same values in its request schemas.
export const MIN_PARTICIPANT_COUNT = 2;
export const MAX_PARTICIPANT_COUNT = 12;
export const MIN_LEAGUE_NAME_LENGTH = 2;
export const MAX_LEAGUE_NAME_LENGTH = 40;
export const MAX_LEAGUE_DESCRIPTION_LENGTH = 280;
export const MAX_PLAYER_NAME_LENGTH = 40;
export const MAX_GAME_NAME_LENGTH = 255;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_DURATION_MIN = 10_080;
export const MAX_PHOTOS_PER_MATCH = 5;
export const MAX_PLAYERS_PER_LEAGUE = 2000;
export const MAX_MATCHES_PER_LEAGUE = 50_000;
export const MAX_CLOCK_ERROR_MS = 24 * 60 * 60 * 1000;
