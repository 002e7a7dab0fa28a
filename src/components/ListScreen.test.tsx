import { renderComponent } from '@test/renderComponent';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';

import { ListScreen, type ListScreenProps } from './ListScreen';
import { Text } from './Text';

interface Item {
  id: string;
  name: string;
}
type Query = ListScreenProps<Item>['query'];

const firstItem = { id: '1', name: 'First' };
const secondItem = { id: '2', name: 'Second' };

function createQuery(overrides: Partial<Query> = {}): Query {
  return {
    data: undefined,
    error: null,
    hasNextPage: false,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage: jest.fn(),
    refetch: jest.fn(),
    ...overrides,
  };
}

function renderName(item: Item) {
  return <Text>{item.name}</Text>;
}

function createList(query: Query, renderItem = renderName) {
  return <ListScreen query={query} renderItem={renderItem} emptyState={<Text>No items</Text>} />;
}

test('a list without data shows the loading state', async () => {
  await renderComponent(createList(createQuery()));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a list without items shows the empty state', async () => {
  await renderComponent(createList(createQuery({ data: [] })));

  expect(screen.getByText('No items')).toBeOnTheScreen();
});

test('Retry refetches a failed list', async () => {
  const query = createQuery({ error: new Error('failed') });
  await renderComponent(createList(query));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('cached items stay on screen when a refetch fails', async () => {
  await renderComponent(createList(createQuery({ data: [firstItem], error: new Error('failed') })));

  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('offline, cached items appear under the banner', async () => {
  await renderComponent(createList(createQuery({ data: [firstItem] })), { isOnline: false });

  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('offline, a list that was never loaded says so', async () => {
  await renderComponent(createList(createQuery()), { isOnline: false });

  expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
});

test.each([
  ['fetches the next page', { hasNextPage: true }, 1],
  ['fetches nothing after the last page', { hasNextPage: false }, 0],
  ['does not repeat a request in flight', { hasNextPage: true, isFetchingNextPage: true }, 0],
])('reaching the end of the list %s', async (_, state, expectedCallCount) => {
  const query = createQuery({ data: [firstItem], ...state });
  await renderComponent(createList(query));

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(query.fetchNextPage).toHaveBeenCalledTimes(expectedCallCount);
});

test('a failed next page can be retried', async () => {
  const query = createQuery({ data: [firstItem], hasNextPage: true, isFetchNextPageError: true });
  await renderComponent(createList(query));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('a pull refetches the list', async () => {
  const query = createQuery({ data: [firstItem] });
  await renderComponent(createList(query));

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('only the row whose item changed renders again', async () => {
  const renderItem = jest.fn(renderName);
  await renderComponent(createList(createQuery({ data: [firstItem, secondItem] }), renderItem));
  renderItem.mockClear();
  const changedItem = { ...secondItem, name: 'Changed' };

  await screen.rerenderAsync(
    createList(createQuery({ data: [firstItem, changedItem] }), renderItem),
  );

  expect(renderItem.mock.calls).toEqual([[changedItem]]);
});
