import { useCurrentLeague } from "./useCurrentLeague";

/** Whether the user owns the current league and can still change it. */
export function useCanManage(): boolean {
  const { isOwner, readOnlyReason } = useCurrentLeague();
  return isOwner && readOnlyReason === null;
}

/** Whether the server takes this user's requests about the current league. */
export function useIsShared(): boolean {
  const { isLocal, readOnlyReason } = useCurrentLeague();
  return !isLocal && readOnlyReason === null;
}
