export { RestoreScreen as default } from "@/features/import-export/RestoreScreen";
