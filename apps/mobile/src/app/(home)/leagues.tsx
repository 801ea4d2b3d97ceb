export { LeagueListScreen as default } from "@/features/leagues/LeagueListScreen";
