export { ClaimGuestScreen as default } from "@/features/members/ClaimGuestScreen";
