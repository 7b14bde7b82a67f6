import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl, ScrollView } from 'react-native';

import { advanceTime } from '../../../test/launch';
import { createPage, createPendingReply, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/renderScreen';
import { usePagedApiQuery } from '../../services/api/queries';
import { Text } from '../Text';
import { PaginatedList } from './PaginatedList';

function ListScreen() {
  const query = usePagedApiQuery('/me/stores', {});
  return <PaginatedList query={query} renderItem={entry => <Text>{entry.id}</Text>} emptyState={<Text>Empty</Text>} />;
}

describe('PaginatedList', () => {
  it('shows a skeleton while the first page loads', async () => {
    mockApi.onGet().reply(createPendingReply);

    await renderScreen(ListScreen);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('shows the empty state for an empty list', async () => {
    mockApi.onGet().reply(200, createPage([]));

    await renderScreen(ListScreen);

    expect(await screen.findByText('Empty')).toBeOnTheScreen();
  });

  it('loads the list after a failure and a retry', async () => {
    mockApi
      .onGet()
      .networkErrorOnce()
      .onGet()
      .reply(200, createPage([{ id: 'first' }]));
    await renderScreen(ListScreen);

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('first')).toBeOnTheScreen();
  });

  it('requests the next page before the user has scrolled to the end', async () => {
    mockApi.onGet().replyOnce(200, createPage([{ id: 'first' }], 'cursor-1'));
    mockApi.onGet().reply(createPendingReply);
    await renderScreen(ListScreen);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
    fireEvent(scrollView, 'contentSizeChange', 390, 2000);
    await advanceTime(100);

    fireEvent.scroll(scrollView, {
      nativeEvent: {
        contentOffset: { x: 0, y: 1000 },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 700 },
      },
    });
    await advanceTime();

    expect(mockApi.history.get.at(-1).params).toEqual({ cursor: 'cursor-1' });
  });

  it('requests the next page with the cursor of the last one', async () => {
    mockApi
      .onGet()
      .reply(({ params }) => [
        200,
        params.cursor === 'next' ? createPage([{ id: 'second' }]) : createPage([{ id: 'first' }], 'next'),
      ]);
    await renderScreen(ListScreen);

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    expect(await screen.findByText('second')).toBeOnTheScreen();
  });

  it('requests the next page after a refetch during which the end was reached', async () => {
    mockApi.onGet().reply(async ({ params }) => {
      await new Promise(resolve => setTimeout(resolve, 100));
      return [200, params.cursor ? createPage([{ id: 'second' }]) : createPage([{ id: 'first' }], 'next')];
    });
    await renderScreen(ListScreen);
    await screen.findByText('first');
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    expect(await screen.findByText('second')).toBeOnTheScreen();
  });

  it('reloads after a pull', async () => {
    mockApi
      .onGet()
      .replyOnce(200, createPage([]))
      .onGet()
      .reply(200, createPage([{ id: 'first' }]));
    await renderScreen(ListScreen);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('first')).toBeOnTheScreen();
  });
});
