import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "../types";

const TOKEN_KEY = "sessionToken";

// The default accessibility makes the iOS keychain unreadable once the screen locks, which can
// happen in the middle of a sync.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
