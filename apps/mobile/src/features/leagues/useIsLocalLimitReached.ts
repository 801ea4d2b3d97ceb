import { useAccount, useLeagues } from "@/sync";

/** Local-only mode holds one league. */
export function useIsLocalLimitReached(): boolean {
  const { status } = useAccount();
  return useLeagues().length > 0 && status === "local";
}
