import type { TokenStore } from "@/services/types";

const TOKEN_KEY = "sessionToken";

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};
