export { SeasonsScreen as default } from "@/features/championships/seasons/SeasonsScreen";
