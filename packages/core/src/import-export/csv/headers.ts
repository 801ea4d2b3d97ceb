import { MAX_PARTICIPANT_COUNT } from "../../limits";
import { normalizeName } from "../../names";

/**
 * What a column holds. `finisher` columns name the players in finishing order. A `playerScore` or
 * `playerPosition` column belongs to the player that its header names.
 */
export const COLUMN_ROLES = [
  "ignored",
  "date",
  "game",
  "player",
  "position",
  "score",
  "winner",
  "playerScore",
  "playerPosition",
  "finisher",
  "team",
  "matchId",
  "time",
  "duration",
  "note",
  "rated",
  "cooperativeResult",
  "utcOffset",
  "catalogueId",
  "playerId",
  "archived",
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** English, then Spanish, as `getHeaderWords` leaves them. */
const HEADER_PATTERNS: readonly [ColumnRole, RegExp][] = [
  ["date", /^((play|match|game) )?(date|day)( played| time)?$|^(played( at| on)?|when|timestamp)$/],
  ["date", /^(fecha|dia)( partida| y hora)?$|^marca temporal$/],
  ["time", /^((start )?time|hora( inicio)?)$/],
  ["utcOffset", /^(time ?zone|utc offset|zona horaria)$/],
  ["matchId", /^(match|play|session|round|table)( id| no| number)?$|^(game (id|no|number)|id|no)$/],
  ["matchId", /^((id|no?|numero) )?(partida|sesion|ronda|mesa)( id)?$/],
  ["catalogueId", /^(bgg id|id bgg|catalog(ue)? id)$/],
  ["game", /^(board ?)?game( name| title| played)?$|^title$/],
  ["game", /^(nombre )?juego( mesa)?$|^titulo$/],
  ["playerId", /^(player id|id jugador)$/],
  ["player", /^(player( name)?|name|participant|person|who|p)$/],
  ["player", /^((nombre )?jugador( ?a)?( nombre)?|nombre|participante|j)$/],
  ["position", /^(player |p |final )?(position|pos|place|placing|placement|rank|ranking|finish)$/],
  ["position", /^(jugador |j )?(posicion|puesto|lugar|clasificacion)( jugador| final)?$/],
  ["score", /^(player |p |final |total )?(score|points|pts|vps?|victory points)$/],
  ["score", /^(jugador |j |total )?(puntos|puntuacion|puntaje|pv)( jugador| victoria| final)?$/],
  ["winner", /^(player |p |is )?(winners?|win|won|result)( name)?$/],
  ["winner", /^(jugador |j )?(ganador( ?a|es)?|gana|gano|victoria|resultado)( jugador)?$/],
  ["finisher", /^(st|nd|rd|th|first|second|third|fourth|fifth|sixth|runner up|loser)( place)?$/],
  [
    "finisher",
    /^(primero?|segundo|tercero?|cuarto|quinto|sexto|o|er|[rdt]o)( puesto| lugar)?$|^perdedor$/,
  ],
  ["team", /^(player |p |jugador )?(team|equipo)( jugador)?$/],
  ["duration", /^(duration|length|minutes|play ?time|duracion|minutos|tiempo)( min[a-z]*)?$/],
  ["note", /^(notes?|comments?|notas?|comentarios?|observaciones)$/],
  ["rated", /^(rated|puntua)$/],
  ["cooperativeResult", /^(co ?op(erative)? result|resultado cooperativo)$/],
  ["archived", /^(archived|archivado)$/],
  ["ignored", /^(year|month|week|season|rounds|(number |num |no )?players|player count)$/],
  ["ignored", /^(ano|mes|semana|temporada|rondas|((no?|numero) )?jugadores)$/],
  ["ignored", /^(rating|weight|margin|diff(erence)?|valoracion|diferencia)$/],
  ["ignored", /\b(total(s|es)?|suma?|average|avg|media|promedio|highest|lowest|winning)\b/],
];
/** The "score" of "Ana score" and the "Puntos de" of "Puntos de Ana". */
const RESULT_WORD_PATTERN =
  /('s)?[ _](score|points|pts|rank|position|place|puntos|puesto)$|^(puntos|puesto)( de)? /i;

/** "Player_1 Name", "playerName" and "Nombre del jugador A" lose case, numbering and particles. */
function getHeaderWords(header: string): string {
  const text = header
    .replace(/[º°]/g, "o")
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replace(/#$/, " no")
    .replace(/ [A-H]\b/, "");
  return normalizeName(text)
    .split(/[^a-z]+/)
    .filter((word) => word !== "" && !/^(of|the|de|del|la)$/.test(word))
    .join(" ");
}

/** Null when the header is not one that we know. */
export function getHeaderRole(header: string): ColumnRole | null {
  const words = getHeaderWords(header);
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** The position that a `finisher` column stands for, or null when only its order tells. */
export function getFinisherPosition(header: string): number | null {
  if (getHeaderRole(header) === "winner") return 1;
  const isLoser = /^(loser|perdedor)$/.test(getHeaderWords(header));
  return isLoser ? MAX_PARTICIPANT_COUNT : getHeaderNumber(header);
}

/** The player whom a `playerScore` or `playerPosition` column belongs to. */
export function getHeaderPlayerName(header: string): string {
  return header.replace(RESULT_WORD_PATTERN, "");
}

/** The 2 of "Player 2 score". */
export function getHeaderNumber(header: string): number | null {
  const digits = /\d+/.exec(header.normalize("NFKC"));
  return digits ? Number(digits[0]) : null;
}
