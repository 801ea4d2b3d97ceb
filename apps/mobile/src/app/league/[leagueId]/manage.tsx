export { ManageLeagueScreen as default } from "@/features/leagues/ManageLeagueScreen";
