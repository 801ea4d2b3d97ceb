import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useSyncActions } from "@/sync";

/**
 * An online-only call that changes league records. Pending changes go first, since the call may
 * name a record that is still in the outbox, and its effect is pulled before it settles.
 */
export function useLeagueRequest<Result, Variables = void>(
  sendRequest: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { syncNow } = useSyncActions();
  return useMutation({
    async mutationFn(variables) {
      await syncNow();
      const result = await sendRequest(variables);
      await syncNow();
      return result;
    },
  });
}
