import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { useStore } from "zustand";

import { ApiContext } from "@/api/context";
import { useServices } from "@/services/context";

import { AccountManager } from "./AccountManager";
import type { Session } from "./Session";

const AccountContext = createContext<AccountManager | null>(null);

export function AccountProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [manager] = useState(() => new AccountManager(services));
  const { api, engine } = useStore(manager.state, (state) => state.session);

  useEffect(() => {
    engine.start();
    return () => engine.stop();
  }, [engine]);

  return (
    <AccountContext value={manager}>
      <ApiContext value={api}>{children}</ApiContext>
    </AccountContext>
  );
}

export function useAccountManager(): AccountManager {
  const manager = use(AccountContext);
  if (!manager) throw new Error("useAccountManager was called outside AccountProvider");
  return manager;
}

export function useSession(): Session {
  return useStore(useAccountManager().state, (state) => state.session);
}
