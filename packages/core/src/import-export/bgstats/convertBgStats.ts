import { compareStrings } from "../../names";
import { parseScore } from "../../parseScore";
import {
  createIssue,
  type ImportHistory,
  type IssueLog,
  type PlayLocation,
  type PlayOutcome,
  type SkipReason,
  type SourceGame,
  type SourcePlay,
  type SourcePlayer,
} from "../history";
import {
  getCompetitiveOutcome,
  getCooperativeOutcome,
  getParticipantSkipReason,
  type Participant,
} from "../outcome";
import { parseWithSchema } from "../parseWithSchema";
import { cleanName } from "../text";
import { getDayStartMs, getTimeOfDayMs } from "../time";
import {
  type BgStatsFile,
  bgStatsFileSchema,
  type BgStatsGame,
  type BgStatsPlay,
  bgStatsPlaySchema,
} from "./schema";

/** `scoringSetting` modulo 8. Any other value defers to the game's flags. */
const SCORING_SETTINGS: Partial<Record<number, Scoring>> = {
  1: { isLowestScoreBest: false, isCooperative: false },
  2: { isLowestScoreBest: true, isCooperative: false },
  3: { isLowestScoreBest: false, isCooperative: false },
  4: { isLowestScoreBest: false, isCooperative: true },
  5: { isLowestScoreBest: true, isCooperative: true },
  6: { isLowestScoreBest: false, isCooperative: true },
};

const TIMESTAMP_PATTERN = /^(\d{4})-(\d\d)-(\d\d)(?:[ T](\d\d):(\d\d):(\d\d))?$/;
const UNKNOWN_LOCATION: PlayLocation = { lineNumber: null, gameName: null, localTimeMs: null };

interface Scoring {
  isLowestScoreBest: boolean;
  isCooperative: boolean;
}

interface ScoredGame {
  game: SourceGame;
  isCooperative: boolean;
}

interface Conversion extends IssueLog {
  gamesById: Map<number, ScoredGame>;
  /** Anonymous players are absent. */
  playersById: Map<number, SourcePlayer>;
  playKeys: Set<string>;
}

function parseTimestamp(text: string): number | null {
  const parts = TIMESTAMP_PATTERN.exec(text);
  if (!parts) return null;
  const dayStartMs = getDayStartMs(Number(parts[1]), Number(parts[2]), Number(parts[3]));
  const timeOfDayMs = parts[4]
    ? getTimeOfDayMs(Number(parts[4]), Number(parts[5]), Number(parts[6]))
    : 0;
  return dayStartMs === null || timeOfDayMs === null ? null : dayStartMs + timeOfDayMs;
}

/** Absent, null and "" say nothing, so they are not a cleared flag. */
function isFlagCleared(flag: unknown): boolean {
  return flag === false || flag === 0;
}

function convertGame(source: BgStatsGame): ScoredGame {
  return {
    game: {
      catalogueId: source.bggId,
      name: cleanName(source.name ?? ""),
      year: source.bggYear || null,
      thumbnailUrl: source.urlThumb ?? null,
      isLowestScoreBest: isFlagCleared(source.highestWins) && !source.noPoints,
    },
    isCooperative: Boolean(source.cooperative),
  };
}

function convertPlayers({ players, userInfo }: BgStatsFile): Map<number, SourcePlayer> {
  const playersById = new Map<number, SourcePlayer>();
  for (const { id, uuid, name: sourceName, isAnonymous } of players) {
    const name = cleanName(sourceName ?? "");
    if (isAnonymous || name === "") continue;
    // Numeric ids repeat across different people's files, so the name is part of that key.
    const key = `bgstats:${uuid ? uuid.toLowerCase() : `${id}:${name}`}`;
    playersById.set(id, { key, name, isExporter: id === userInfo?.meRefId, isArchived: false });
  }
  return playersById;
}

function getParticipants(
  play: BgStatsPlay,
  playersById: Conversion["playersById"],
  invalidScores: string[],
): Participant[] {
  const participants: Participant[] = [];
  for (const row of play.playerScores) {
    const player = playersById.get(row.playerRefId);
    if (!player) continue;
    const scoreText = String(row.score ?? "");
    const score = scoreText === "" ? null : parseScore(scoreText);
    if (score === null && scoreText.trim() !== "") invalidScores.push(scoreText);
    participants.push({
      player,
      isWinner: Boolean(row.winner),
      rank: row.rank || null,
      score,
      team: play.usesTeams ? String(row.team ?? "") || null : null,
    });
  }
  return participants;
}

function getOutcome(
  play: BgStatsPlay,
  participants: readonly Participant[],
  { game, isCooperative }: ScoredGame,
): PlayOutcome {
  const scoring = SCORING_SETTINGS[(play.scoringSetting || 0) % 8];
  const hasWinner = play.playerScores.some(({ winner }) => winner);
  if (isCooperative || scoring?.isCooperative) {
    const isSharedResult = !hasWinner || play.playerScores.every(({ winner }) => winner);
    if (isSharedResult) return getCooperativeOutcome(participants, hasWinner);
  }
  const outcome = getCompetitiveOutcome(participants, (scoring ?? game).isLowestScoreBest);
  const hasOnlyAnonymousWinners = hasWinner && !participants.some(({ isWinner }) => isWinner);
  return play.ignored || hasOnlyAnonymousWinners ? { ...outcome, isRated: false } : outcome;
}

function convertPlay(play: BgStatsPlay, conversion: Conversion): SourcePlay | null {
  const scoredGame = conversion.gamesById.get(play.gameRefId);
  const localTimeMs = parseTimestamp(play.playDate);
  const location = { lineNumber: null, gameName: scoredGame?.game.name || null, localTimeMs };
  const skipPlay = (reason: SkipReason, value?: string): null => {
    conversion.skipped.push(createIssue(reason, location, value));
    return null;
  };

  const key = `bgstats:${play.uuid.toLowerCase()}`;
  if (conversion.playKeys.has(key)) return skipPlay("duplicate_play");
  conversion.playKeys.add(key);
  if (!scoredGame?.game.name) return skipPlay("missing_game");
  if (localTimeMs === null) return skipPlay("invalid_date", play.playDate);

  const invalidScores: string[] = [];
  const participants = getParticipants(play, conversion.playersById, invalidScores);
  const skipReason = getParticipantSkipReason(participants);
  if (skipReason) return skipPlay(skipReason);
  for (const scoreText of invalidScores) {
    conversion.warnings.push(createIssue("invalid_score", location, scoreText));
  }

  const entryTimeMs =
    play.entryDate === play.playDate ? null : parseTimestamp(play.entryDate ?? "");
  const { format, isRated, isCooperativeWin, results } = getOutcome(play, participants, scoredGame);
  return {
    key,
    sourceMatchId: null,
    lineNumber: null,
    game: scoredGame.game,
    localTimeMs,
    localEntryTimeMs: entryTimeMs ?? localTimeMs,
    utcOffsetMin: null,
    durationMin: play.durationMin || null,
    note: play.comments || null,
    format,
    isRated,
    isCooperativeWin,
    results,
  };
}

function compareRatingOrder(left: SourcePlay, right: SourcePlay): number {
  return (
    left.localTimeMs - right.localTimeMs ||
    left.localEntryTimeMs - right.localEntryTimeMs ||
    compareStrings(left.key, right.key)
  );
}

export function convertBgStats(json: unknown): ImportHistory {
  const file = parseWithSchema(bgStatsFileSchema, json);
  const conversion: Conversion = {
    gamesById: new Map(file.games.map((game) => [game.id, convertGame(game)])),
    playersById: convertPlayers(file),
    playKeys: new Set(),
    skipped: [],
    warnings: [],
  };
  const plays: SourcePlay[] = [];
  file.plays.forEach((value, index) => {
    const { data } = bgStatsPlaySchema.safeParse(value);
    if (!data) {
      conversion.skipped.push(createIssue("invalid_play", UNKNOWN_LOCATION, String(index + 1)));
      return;
    }
    const play = convertPlay(data, conversion);
    if (play) plays.push(play);
  });
  const { skipped, warnings } = conversion;
  return { plays: plays.sort(compareRatingOrder), skipped, warnings };
}
