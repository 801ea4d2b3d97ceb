import type { Translation } from "../types";

export const standings: Translation<"standings"> = {
  gameFilter: "Juego",
  allGames: "Todos",
  periodFilter: "Periodo",
  periods: { allTime: "Desde siempre", thisYear: "Este año", last30Days: "Últimos 30 días" },
  changeLegend: {
    allTime: "± última sesión",
    thisYear: "± este año",
    last30Days: "± en 30 días",
  },
  openGame: "Récords y medias",
  share: "Compartir la clasificación",
  unranked: "Sin puesto",
  archived: "En el archivo",
  noMatches: "Sin partidas puntuables",
  record_one: "{{count, number}} partida · gana {{winRate}}",
  record_other: "{{count, number}} partidas · gana {{winRate}}",
  rowLabel: "{{rank}}, {{name}}, puntuación {{rating}}",
  changeLabel: "cambio {{change}}",
  medalsLabel: "oro {{gold}}, plata {{silver}}, bronce {{bronze}}",
  podiumLabel: "Podio, {{rank}}: {{name}}",
  empty: {
    title: "El podio espera",
    message:
      "Anota una partida puntuable y aquí empezará la clasificación. Todo el mundo parte de {{rating}}.",
  },
  emptyGame: {
    title: "Este juego no tiene clasificación",
    message: "Solo cuentan las partidas puntuables. Anota una o elige otro juego.",
  },
};
