export { LeagueTabs as default } from "@/features/league-home/LeagueTabs";
