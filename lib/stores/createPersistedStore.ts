import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type Mutate, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [["zustand/persist", unknown]]>>;

/**
 * Creates a store that is saved in AsyncStorage. `restoreAppState` loads it before the first
 * screen. Installed apps hold its JSON, so a change of shape needs a new version and a migration.
 */
export function createPersistedStore<State>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: `sopan.${name}`,
      version: 1,
      storage: createJSONStorage(createGuardedStorage),
      skipHydration: true,
    }),
  );
}

/** Refuses to overwrite a value that it failed to read, so that the next launch can load it. */
function createGuardedStorage(): StateStorage {
  let hasReadFailed = false;
  return {
    async getItem(key) {
      hasReadFailed = true;
      const value = await AsyncStorage.getItem(key);
      hasReadFailed = false;
      return value;
    },
    async setItem(key, value) {
      if (hasReadFailed) throw new Error(`${key} was not written, because reading it failed`);
      await AsyncStorage.setItem(key, value);
    },
    removeItem: AsyncStorage.removeItem,
  };
}
