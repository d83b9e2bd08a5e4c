import { act, screen, waitFor } from '@testing-library/react-native';
import { TabBar } from '../../src/navigation/TabBar';
import { renderApp } from '../support/renderApp';
import { callApi } from '../support/server/callApi';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer({ samples: true });

/** The sample server has no dictionary, so these show "unavailable". test/dictionary fills them. */
const DICTIONARY_PARAMS = { Word: { id: '1358280' }, Kanji: { character: '食' } };

async function fetchFirstId(path: `/${string}`) {
  const { items } = await callApi<{ items: { id: string }[] }>(server, `GET ${path}`);
  return { id: items[0]?.id };
}

/** A route that is missing here opens without parameters. */
async function fetchRouteParams(): Promise<Record<string, object>> {
  const { moderator, member } = server.sessions;
  const conversation = await callApi<{ id: string }>(server, 'POST /conversations', {
    token: moderator.token,
    body: { memberId: member.user.id },
  });
  return {
    ...DICTIONARY_PARAMS,
    Article: await fetchFirstId('/news'),
    Chat: { id: conversation.id },
    EditProfile: { user: moderator.user },
    ImageViewer: { urls: [`${server.serverUrl}/media/photo.jpg`], index: 0 },
    Job: await fetchFirstId('/jobs'),
    JobForm: {},
    Listing: await fetchFirstId('/listings'),
    ListingForm: {},
    Order: await fetchFirstId('/orders'),
    Place: await fetchFirstId('/places?country=JP'),
    Profile: { id: member.user.id },
    Rate: { code: 'JPY' },
    Shop: await fetchFirstId('/shops'),
    ShopForm: {},
    Thread: await fetchFirstId('/threads'),
    ThreadForm: {},
    Video: await fetchFirstId('/videos'),
    WordList: { collection: { level: 'N5' } },
  };
}

test('every registered route loads without an error', async () => {
  const routeParams = await fetchRouteParams();
  const { t } = await renderApp({
    serverUrl: server.serverUrl,
    session: server.sessions.moderator,
  });
  const tabs = screen.UNSAFE_getByType(TabBar).props.navigation;
  const stack = tabs.getParent();

  async function expectRouteToLoad(navigator: typeof tabs, name: string) {
    await act(async () => navigator.navigate(name, routeParams[name]));
    await waitFor(() => {
      const isLoading =
        screen.queryAllByRole('progressbar', { name: t('common.loading') }).length > 0;
      expect({ name, isLoading }).toEqual({ name, isLoading: false });
    });

    const errorKeys = ['crashTitle', 'loadFailed', 'noConnection', 'signInRequired'];
    if (!(name in DICTIONARY_PARAMS)) errorKeys.push('unavailable');
    const errors = errorKeys.filter((key) => screen.queryByText(t(`common.${key}`)));
    expect({ name, errors }).toEqual({ name, errors: [] });
    const { routes, index } = navigator.getState();
    expect(routes[index].name).toBe(name);
  }

  for (const name of stack.getState().routeNames) {
    await expectRouteToLoad(stack, name);
    if (name !== 'Tabs') await act(async () => stack.goBack());
  }
  for (const name of tabs.getState().routeNames) await expectRouteToLoad(tabs, name);
});
