export { HomeTabs as default } from "@/features/navigation/HomeTabs";
