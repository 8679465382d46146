// Creates stores of one account's data. They survive a restart and an expired session, and are reset when
// the user signs out or another user signs in.
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { accountStorage } from './storage';

const resetFunctions: (() => void)[] = [];

/** The state is JSON data only: write actions as functions that call the store's `setState`. */
export function createAccountStore<State extends object>(name: string, initialState: State) {
  const store = create<State>()(
    persist(() => initialState, { name, storage: createJSONStorage(() => accountStorage) }),
  );
  resetFunctions.push(() => store.setState(initialState, true));
  return store;
}

export function resetAccountStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
  accountStorage.clear();
}
