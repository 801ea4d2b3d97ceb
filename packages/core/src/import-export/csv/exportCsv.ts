import Papa from "papaparse";

import type { LeagueReplay, PlayerResult } from "../../ratings/types";
import { MINUTE_MS } from "../time";
import { type DecimalMark, escapeFormula } from "./cells";

interface CsvExportOptions {
  language: "en" | "es";
  /** That of the user's region. Where it is a comma, spreadsheets expect semicolons between cells. */
  decimalMark: DecimalMark;
}

interface ExportRow {
  result: PlayerResult;
  replay: LeagueReplay;
  /** `YYYY-MM-DDTHH:MM:SS…` at the logger's UTC offset. */
  localTime: string;
  words: (typeof WORDS)["en"];
}

interface ExportColumn {
  /** The importer must recognize both. */
  headers: Record<CsvExportOptions["language"], string>;
  getValue(row: ExportRow): string | number | null | undefined;
}

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";
const WORDS = {
  en: { yes: "yes", no: "no", won: "won", lost: "lost" },
  es: { yes: "sí", no: "no", won: "victoria", lost: "derrota" },
};

function formatUtcOffset(offsetMin: number): string {
  const clock = new Date(Math.abs(offsetMin) * MINUTE_MS).toISOString().slice(11, 16);
  return `UTC${offsetMin < 0 ? "-" : "+"}${clock}`;
}

function defineColumn(en: string, es: string, getValue: ExportColumn["getValue"]): ExportColumn {
  return { headers: { en, es }, getValue };
}

const getGame = ({ replay, result }: ExportRow) => replay.gamesById.get(result.match.gameId);
const getPlayer = ({ replay, result }: ExportRow) => replay.playersById.get(result.playerId);

const COLUMNS: readonly ExportColumn[] = [
  defineColumn("Date", "Fecha", ({ localTime }) => localTime.slice(0, 10)),
  defineColumn("Time", "Hora", ({ localTime }) => localTime.slice(11, 19)),
  defineColumn("Game", "Juego", (row) => getGame(row)?.name),
  defineColumn("Player", "Jugador", (row) => getPlayer(row)?.name),
  defineColumn("Position", "Posición", ({ result }) => result.position),
  defineColumn("Score", "Puntos", ({ result }) => result.score),
  defineColumn("Team", "Equipo", ({ result: { teamIndex } }) =>
    teamIndex === null ? null : teamIndex + 1,
  ),
  defineColumn("Rating before", "Rating anterior", ({ result }) => result.ratingBefore),
  defineColumn("Rating after", "Rating posterior", ({ result }) => result.ratingAfter),
  defineColumn("Rated", "Puntúa", ({ result, words }) => (result.isRated ? words.yes : words.no)),
  defineColumn("Co-op result", "Resultado cooperativo", ({ result: { match }, words }) => {
    if (match.isCooperativeWin === null) return null;
    return match.isCooperativeWin ? words.won : words.lost;
  }),
  defineColumn("Minutes", "Minutos", ({ result }) => result.match.durationMin),
  defineColumn("Note", "Nota", ({ result }) => result.match.note),
  defineColumn("Time zone", "Zona horaria", ({ result }) =>
    formatUtcOffset(result.match.utcOffsetMin),
  ),
  defineColumn("Archived", "Archivado", (row) =>
    getPlayer(row)?.archivedAt ? row.words.yes : null,
  ),
  defineColumn("BGG ID", "ID de BGG", (row) => getGame(row)?.catalogueId || null),
  defineColumn("Match ID", "ID de partida", ({ result }) => result.match.id),
  defineColumn("Player ID", "ID de jugador", ({ result }) => result.playerId),
];

/** A row for each player of each match, in rating order. */
export function exportCsv(
  replay: LeagueReplay,
  { language, decimalMark }: CsvExportOptions,
): string {
  const formatCell = (value: ReturnType<ExportColumn["getValue"]>) =>
    typeof value === "number"
      ? String(value).replace(".", decimalMark)
      : escapeFormula(value ?? "");
  const rows = replay.outcomes.flatMap(({ match, results }) => {
    const localTimeMs = Date.parse(match.playedAt) + match.utcOffsetMin * MINUTE_MS;
    const localTime = new Date(localTimeMs).toISOString();
    return [...results]
      .sort((first, second) => first.position - second.position)
      .map((result) => {
        const row = { result, replay, localTime, words: WORDS[language] };
        return COLUMNS.map(({ getValue }) => formatCell(getValue(row)));
      });
  });
  const headers = COLUMNS.map((column) => column.headers[language]);
  const delimiter = decimalMark === "," ? ";" : ",";
  return `${BYTE_ORDER_MARK}${Papa.unparse([headers, ...rows], { delimiter })}\r\n`;
}
