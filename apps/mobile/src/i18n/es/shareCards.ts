import type { Translation } from "../types";

export const shareCards: Translation<"shareCards"> = {
  shareImage: "Compartir imagen",
  shareFailed: "No se ha podido compartir la imagen. Inténtalo de nuevo.",
  morePlayers_one: "y {{count}} persona más",
  morePlayers_other: "y {{count}} personas más",
  podiumStep: "{{position}}: {{name}}, {{value}}",
  match: {
    title: "Compartir partida",
  },
  standings: {
    title: "Compartir clasificación",
    eyebrow: "Clasificación",
    winRate: "gana {{percent}}",
    empty: "Anota una partida que puntúe y podrás compartir la clasificación.",
  },
  invitation: {
    title: "Compartir invitación",
    eyebrow: "Te invitamos",
    subtitle: "Escanea para unirte a la liga",
    qrCode: "Código QR del enlace de invitación",
    code: "O escribe este código",
  },
  season: {
    title: "Compartir temporada",
    liveTitle: "Compartir tabla",
    final: "{{league}} · Final",
    live: "{{league}} · En juego",
    since: "Desde el {{day}}",
    roundWins_one: "{{count}} ronda",
    roundWins_other: "{{count}} rondas",
    rounds: "Rondas",
    players: "Jugadores",
    matches: "Partidas",
    played: "De juego",
    biggestUpset: "Mayor sorpresa",
    upsetDetail: "Ganó a {{opponent}}, que tenía {{gap}} más de puntuación",
    mostPlayedGame: "Más jugado",
    largestRatingGain: "Mayor subida",
  },
};
