import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { useStore } from "zustand";

import { ApiContext } from "@/api/context";
import { useServices } from "@/services/context";

import { AccountManager } from "./AccountManager";
import { subscribeToNews } from "./newsNotifications";
import type { Session } from "./Session";

const AccountContext = createContext<AccountManager | null>(null);

export function AccountProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [manager] = useState(() => new AccountManager(services));
  const session = useStore(manager.state, (state) => state.session);

  useEffect(() => {
    const unsubscribe = subscribeToNews(services, session);
    session.engine.start();
    return () => {
      session.engine.stop();
      unsubscribe();
    };
  }, [services, session]);

  return (
    <AccountContext value={manager}>
      <ApiContext value={session.api}>{children}</ApiContext>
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
