export { AuditScreen as default } from "@/features/sync/AuditScreen";
