// Gives every test a freshly installed app: empty stores and cache, English, online, and a new fake API.
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { axiosInstance, setServerUrl } from '../api/axiosInstance';
import { queryClient } from '../api/queryClient';
import { i18n } from '../locales/i18n';
import { resetAccountStores } from '../stores/accountStore';
import { useConnectivityStore } from '../stores/connectivityStore';
import { setPendingCourseId } from '../stores/courseLinkStore';
import { useLanguageStore } from '../stores/languageStore';
import { useSessionStore } from '../stores/sessionStore';
import { hideToast } from '../stores/toastStore';
import { FAKE_SERVER_URL, fakeApi } from './fakes/api';
import { installFakeWebSocket } from './fakes/webSocket';

// A long timeout for `findBy` and `waitFor`, which return as soon as they succeed.
configure({ asyncUtilTimeout: 15_000 });

axiosInstance.defaults.adapter = (config) => fakeApi.respond(config);
setServerUrl(FAKE_SERVER_URL);

// No retry delays, and no garbage collection timers that would outlive a test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
// On its default timer, React Query would update components after the test's `act` has ended.
notifyManager.setScheduler(queueMicrotask);

beforeEach(async () => {
  fakeApi.reset();
  installFakeWebSocket();
  queryClient.clear();
  resetAccountStores();
  hideToast();
  setPendingCourseId(undefined);
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  useLanguageStore.setState({ chosenLanguage: undefined });
  onlineManager.setOnline(true);
  await i18n.changeLanguage('en');
});
