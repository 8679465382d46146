// Starts the whole app, as a fresh install or with a saved session.
import { render } from '@testing-library/react-native';

import type { User } from '../api/generated';
import { App } from '../app/App';
import { useUserStore } from '../stores/sessionStore';
import { SESSION_TOKEN } from './builders/user';
import { fakeApi } from './fakes/api';
import { createFakeServices, type FakeServices } from './fakes/services';

export async function renderApp({
  user,
  services = createFakeServices(),
}: { user?: User; services?: FakeServices } = {}) {
  if (user) {
    useUserStore.setState({ user });
    services.tokenStorage.token = SESSION_TOKEN;
    fakeApi.on('GET /me', () => useUserStore.getState().user);
  }
  await render(<App services={services} />);
  return { services };
}
