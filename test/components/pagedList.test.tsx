import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { runSql } from '../support/server/runSql';
import { startNetworkProxy } from '../support/server/startNetworkProxy';
import { createThread } from '../support/server/threads';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const THREAD_COUNT = 25;
const TITLE = 'Đổi bằng lái xe ở Nhật';
let proxy;

beforeEach(async () => (proxy = await startNetworkProxy(server.serverUrl)));
afterEach(() => proxy.stop());

const getListProps = () => screen.UNSAFE_getByType(FlashList).props;

it('loads the next page when the end is reached during a refresh', async () => {
  await createThread(server, await createMember(server), TITLE);
  await runSql(
    server,
    `INSERT INTO threads (author_id, topic, title, body, search_vector)
     SELECT author_id, topic, title, body, search_vector FROM threads, generate_series(2, $1)`,
    [THREAD_COUNT],
  );
  await openTab(await renderApp({ serverUrl: proxy.url }), 'Forum');
  await screen.findAllByText(TITLE);
  expect(getListProps().data.length).toBeLessThan(THREAD_COUNT);

  const releaseResponses = proxy.holdResponses();
  await act(async () => void getListProps().refreshControl.props.onRefresh());
  await act(async () => getListProps().onEndReached());
  releaseResponses();

  await waitFor(() => expect(getListProps().data).toHaveLength(THREAD_COUNT));
});
