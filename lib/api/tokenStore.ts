import type { SecureStorage } from "@/lib/device/types";

import type { TokenPair } from "./types";

const STORAGE_KEY = "sopan.tokens";

export interface TokenStore {
  loadTokens(): Promise<void>;
  getTokens(): TokenPair | null;
  /** Stays the same across refreshes, and changes when the tokens are cleared. */
  getSessionNumber(): number;
  saveTokens(tokens: TokenPair): Promise<void>;
  clearTokens(): Promise<void>;
}

export function createTokenStore(secureStorage: SecureStorage): TokenStore {
  let currentTokens: TokenPair | null = null;
  let sessionNumber = 0;

  return {
    async loadTokens() {
      currentTokens = JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? "null");
    },
    getTokens: () => currentTokens,
    getSessionNumber: () => sessionNumber,
    async saveTokens(tokens) {
      currentTokens = tokens;
      await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
    },
    async clearTokens() {
      currentTokens = null;
      sessionNumber++;
      await secureStorage.deleteItem(STORAGE_KEY);
    },
  };
}
