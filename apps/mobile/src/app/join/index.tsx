export { JoinScreen as default } from "@/features/leagues/JoinScreen";
