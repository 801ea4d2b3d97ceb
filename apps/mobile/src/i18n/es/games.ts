import type { Translation } from "../types";

export const games: Translation<"games"> = {
  search: "Buscar juegos",
  placeholder: "Catan, Azul…",
  recent: "Juegos recientes",
  lastPlayed: "{{matches}} · última el {{day}}",
  inLeague: "En esta liga",
  searching: "Buscando en el catálogo…",
  offline: "La búsqueda en el catálogo necesita conexión",
  shortQuery:
    "Escribe 3 caracteres para buscar en el catálogo, o pulsa Buscar si el título es corto.",
  noResults: "El catálogo no tiene ningún juego con ese nombre. Añádelo como juego propio.",
  custom: "Añadir «{{name}}»",
  customDescription: "Como juego propio",
  emptyTitle: "Elige tu primer juego",
  emptyMessage: "Busca en el catálogo o escribe cualquier nombre para añadir un juego propio.",
};
