import type { ErrorCode, MatchFields } from "@palmares/api-schema";

import {
  MAX_CLOCK_ERROR_MS,
  MAX_DURATION_MIN,
  MAX_NOTE_LENGTH,
  MAX_PARTICIPANT_COUNT,
  MIN_PARTICIPANT_COUNT,
} from "./limits";
import { renumberPositions } from "./matches";

/** Returns the code with which the server would reject `match`, or null when it is valid. */
export function validateMatch(match: MatchFields, nowMs: number): ErrorCode | null {
  const { results } = match;
  if (!isWithinFieldLimits(match)) return "invalid_record";
  if (results.length < MIN_PARTICIPANT_COUNT || results.length > MAX_PARTICIPANT_COUNT) {
    return "invalid_player_count";
  }
  if (new Set(results.map((result) => result.playerId)).size < results.length) {
    return "duplicate_player";
  }
  if (!hasValidPositions(match)) return "invalid_positions";
  if (!hasValidTeams(match)) return "invalid_teams";
  if (!hasValidCooperativeFlags(match)) return "invalid_record";
  if (Date.parse(match.playedAt) > nowMs + MAX_CLOCK_ERROR_MS) return "future_date";
  return null;
}

function isWithinFieldLimits({ note, durationMin }: MatchFields): boolean {
  // The server counts code points, not UTF-16 units.
  if (note !== null && [...note].length > MAX_NOTE_LENGTH) return false;
  return (
    durationMin === null ||
    (Number.isInteger(durationMin) && durationMin >= 1 && durationMin <= MAX_DURATION_MIN)
  );
}

function hasValidPositions({ format, results }: MatchFields): boolean {
  const positions = results.map((result) => result.position);
  if (format === "cooperative") return positions.every((position) => position === 1);
  return renumberPositions(positions).every((position, index) => position === positions[index]);
}

function hasValidTeams({ format, results }: MatchFields): boolean {
  if (format !== "teams") return results.every((result) => result.teamIndex === null);
  const positionsByTeam = new Map(results.map((result) => [result.teamIndex, result.position]));
  return (
    !positionsByTeam.has(null) &&
    positionsByTeam.size >= 2 &&
    results.every((result) => result.position === positionsByTeam.get(result.teamIndex))
  );
}

function hasValidCooperativeFlags({ format, isRated, isCooperativeWin }: MatchFields): boolean {
  return format === "cooperative"
    ? !isRated && isCooperativeWin !== null
    : isCooperativeWin === null;
}
