import { act, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';
import { fetchRouteParams, getTabNavigation } from '../support/routes';
import { callApi } from '../support/server/callApi';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer({ samples: true });
const INTACT_TEXT = 'Nội dung chưa gửi';

/** The first field keeps its text, and the others are corrupt. */
async function listForms() {
  const params = await fetchRouteParams(server);
  const job = await callApi(server, `GET /jobs/${params.Job.id}`);
  const jobFields = [
    'contact',
    'title',
    'prefecture',
    'japaneseLevel',
    'hourlyWageJpy',
    'expiresAt',
  ];
  return [
    ['ThreadForm', {}, 'thread:new', ['title', 'topic', 'body', 'imageUrls']],
    ['JobForm', {}, 'job:new', jobFields],
    ['JobForm', { job }, `job:${job.id}`, jobFields],
    ['OrderForm', undefined, 'order:new', ['field', 'prefecture', 'deadline', 'placeId']],
    ['ListingForm', {}, 'listing:new', ['title', 'photoUrls', 'priceJpy', 'cityId']],
    ['EditProfile', params.EditProfile, 'profile', ['bio', 'displayName', 'avatarUrl', 'cityId']],
    ['Chat', params.Chat, `chat:${params.Chat.id}`, ['text', 'images', 'listing']],
  ];
}

it.each([[null], [7], ['x'], [{ nameVi: {} }], [[{ url: 7 }]]])(
  'opens each form with its intact field when the other fields hold %j',
  async (corruptValue) => {
    const storage = createMemoryStorage();
    await renderApp({ ...server, session: server.sessions.moderator, services: { storage } });
    const stack = getTabNavigation().getParent();

    for (const [route, params, draftKey, [intactName, ...corruptNames]] of await listForms()) {
      const corruptFields = Object.fromEntries(corruptNames.map((name) => [name, corruptValue]));
      const values = { ...corruptFields, [intactName]: INTACT_TEXT };
      storage.set(`draft:${draftKey}`, JSON.stringify({ values, idempotencyKey: null }));
      await act(async () => stack.navigate(route, params));

      expect(await screen.findByDisplayValue(INTACT_TEXT)).toBeOnTheScreen();
      await act(async () => stack.goBack());
    }
  },
);

it('restores the nullable fields of an intact draft', async () => {
  const values = {
    prefecture: { id: 'jp-23', country: 'JP', nameVi: 'Aichi', nameJa: '愛知県' },
    deadline: '2099-03-31',
    placeId: { id: '1', name: 'Công ty Sen Vàng' },
  };
  const storage = createMemoryStorage({
    'draft:order:new': JSON.stringify({ values, idempotencyKey: null }),
  });
  await renderApp({ ...server, session: server.sessions.moderator, services: { storage } });
  await act(async () => getTabNavigation().navigate('OrderForm'));

  for (const text of ['Aichi', '31/03/2099', 'Công ty Sen Vàng']) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});
