// Which queries survive a restart.
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createPersistOptions, queryClient } from './queryClient';

const queryKey = ['courses'];

async function restoreAfterRestart(appVersion = '1.0.0') {
  await persistQueryClientSave({ queryClient, ...createPersistOptions('1.0.0') });
  const restartedClient = new QueryClient({ defaultOptions: queryClient.getDefaultOptions() });
  await persistQueryClientRestore({ queryClient: restartedClient, ...createPersistOptions(appVersion) });
  return restartedClient.getQueryData(queryKey);
}

const fetchPersistedQuery = (queryFn: () => Promise<string>) =>
  queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0, meta: { persist: true } });

test('a query is not persisted by default', async () => {
  await queryClient.prefetchQuery({ queryKey, queryFn: async () => 'list' });

  expect(await restoreAfterRestart()).toBeUndefined();
});

test('a query that opts in keeps its data after a failed refetch', async () => {
  await fetchPersistedQuery(async () => 'list');
  await fetchPersistedQuery(() => Promise.reject(new Error('timeout')));

  expect(await restoreAfterRestart()).toBe('list');
});

test('an app update discards the persisted cache', async () => {
  await fetchPersistedQuery(async () => 'list');

  expect(await restoreAfterRestart('1.1.0')).toBeUndefined();
});
