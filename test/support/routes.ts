import { act, screen, waitFor } from '@testing-library/react-native';
import { TabBar } from '../../src/navigation/TabBar';
import type { RenderedApp } from './interactions';
import { callApi } from './server/callApi';
import type { TestServer } from './server/startServer';

/** The sample server has no dictionary, so these show "unavailable". test/dictionary fills them. */
const DICTIONARY_PARAMS = { Word: { id: '1358280' }, Kanji: { character: '食' } };

async function fetchFirstId(server: TestServer, path: `/${string}`) {
  const { items } = await callApi<{ items: { id: string }[] }>(server, `GET ${path}`);
  return { id: items[0]?.id };
}

/** A route that is missing here opens without parameters. */
export async function fetchRouteParams(server: TestServer): Promise<Record<string, object>> {
  const { moderator, member } = server.sessions;
  const conversation = await callApi<{ id: string }>(server, 'POST /conversations', {
    token: moderator.token,
    body: { memberId: member.user.id },
  });
  return {
    ...DICTIONARY_PARAMS,
    Article: await fetchFirstId(server, '/news'),
    Chat: { id: conversation.id },
    EditProfile: { user: moderator.user },
    ImageViewer: { urls: [`${server.serverUrl}/media/photo.jpg`], index: 0 },
    Job: await fetchFirstId(server, '/jobs'),
    JobForm: {},
    Listing: await fetchFirstId(server, '/listings'),
    ListingForm: {},
    Order: await fetchFirstId(server, '/orders'),
    Place: await fetchFirstId(server, '/places?country=JP'),
    Profile: { id: member.user.id },
    Rate: { code: 'JPY' },
    Shop: await fetchFirstId(server, '/shops'),
    ShopForm: {},
    Thread: await fetchFirstId(server, '/threads'),
    ThreadForm: {},
    Video: await fetchFirstId(server, '/videos'),
    WordList: { collection: { level: 'N5' } },
  };
}

export const getTabNavigation = () => screen.UNSAFE_getByType(TabBar).props.navigation;

/** Opens every registered route in turn. The app must be signed in as the sample moderator. */
export async function expectRoutesToLoad({ t }: RenderedApp, routeParams: Record<string, object>) {
  const tabs = getTabNavigation();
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
}
