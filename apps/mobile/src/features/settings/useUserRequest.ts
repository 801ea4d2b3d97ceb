import type { User } from "@palmares/api-schema";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAccountActions, useSyncActions } from "@/sync";

/** An online call that returns the changed user, whose players then change through a pull. */
export function useUserRequest<Variables>(
  sendRequest: (variables: Variables) => Promise<User>,
): UseMutationResult<User, Error, Variables> {
  const { updateUser } = useAccountActions();
  const { syncNow } = useSyncActions();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess(user) {
      updateUser(user);
      void syncNow();
    },
  });
}
