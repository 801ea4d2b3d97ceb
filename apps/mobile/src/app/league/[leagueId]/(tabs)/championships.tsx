export { ChampionshipsScreen as default } from "@/features/championships/ChampionshipsScreen";
