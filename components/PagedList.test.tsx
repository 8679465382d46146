// The states and the paging that every list inherits.
import { useInfiniteQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { listPurchases } from '../api/generated';
import { cursorPagination } from '../api/pagination';
import { failWith, fakeApi } from '../test/fakes/api';
import { renderScreen } from '../test/renderScreen';
import { PagedList } from './PagedList';
import { Text } from './Text';

function PurchaseList() {
  const query = useInfiniteQuery({
    queryKey: ['purchases'],
    queryFn: ({ pageParam }) => listPurchases({ cursor: pageParam }),
    ...cursorPagination,
  });
  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      emptyState={<Text>Empty</Text>}
    />
  );
}

function servePages(secondPage: object) {
  fakeApi.on('GET /purchases', ({ query }) =>
    query.cursor ? secondPage : { items: [{ id: 'first' }], nextCursor: 'cursor' },
  );
}

test('shows a skeleton until the first page arrives', async () => {
  fakeApi.on('GET /purchases', () => new Promise(() => {}));
  await renderScreen(PurchaseList);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state for a list without items', async () => {
  fakeApi.on('GET /purchases', { items: [] });
  await renderScreen(PurchaseList);

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});

test('Retry loads a list that failed', async () => {
  fakeApi.on('GET /purchases', failWith(500, 'internal'));
  await renderScreen(PurchaseList);
  await screen.findByText(/went wrong on our side/);
  fakeApi.on('GET /purchases', { items: [{ id: 'first' }] });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('first')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  servePages({ items: [{ id: 'second' }] });
  await renderScreen(PurchaseList);

  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('a failed next page keeps the items and offers Retry', async () => {
  servePages(failWith(500, 'internal'));
  await renderScreen(PurchaseList);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('keeps its items under the banner when the phone goes offline', async () => {
  fakeApi.on('GET /purchases', { items: [{ id: 'first' }] });
  const { services } = await renderScreen(PurchaseList);
  await screen.findByText('first');

  await act(() => services.network.setConnectionType('none'));

  expect(screen.getByText('Showing your saved list')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('shows the offline state when nothing is saved', async () => {
  fakeApi.isReachable = false;
  await renderScreen(PurchaseList);

  expect(await screen.findByText(/your bundle has not run out/)).toBeOnTheScreen();
});
