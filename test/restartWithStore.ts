// Closes what is rendered, and reloads a persisted store from storage, as a restart of the app does.
import { screen } from '@testing-library/react-native';

import { accountStorage } from '../stores/storage';

interface PersistedStore<State> {
  getInitialState: () => State;
  setState: (state: State, replace: true) => unknown;
  persist: { getOptions: () => { name?: string }; rehydrate: () => unknown };
}

export async function restartWithStore<State>(store: PersistedStore<State>): Promise<void> {
  await screen.unmount();
  const key = store.persist.getOptions().name ?? '';
  const savedState = accountStorage.getItem(key) ?? '';
  // Emptying the store also overwrites its saved copy.
  store.setState(store.getInitialState(), true);
  accountStorage.setItem(key, savedState);
  await store.persist.rehydrate();
}
