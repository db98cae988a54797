import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type Mutate, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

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
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
