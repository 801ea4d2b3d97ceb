export { ChampionshipFormScreen as default } from "@/features/championships/form/ChampionshipFormScreen";
