export const games = {
  search: "Search games",
  placeholder: "Catan, Azul…",
  recent: "Recent games",
  lastPlayed: "{{matches}} · last on {{day}}",
  inLeague: "In this league",
  searching: "Searching the catalogue…",
  offline: "Catalogue search needs a connection",
  shortQuery:
    "Type 3 characters to search the catalogue, or press the search key for a short title.",
  noResults: "The catalogue has no game by that name. Add it as your own.",
  custom: "Add “{{name}}”",
  customDescription: "As a custom game",
  emptyTitle: "Pick your first game",
  emptyMessage: "Search the catalogue, or type any name to add a game of your own.",
} as const;
