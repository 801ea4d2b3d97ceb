export { CreateLeagueScreen as default } from "@/features/leagues/CreateLeagueScreen";
