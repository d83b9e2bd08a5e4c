import { callApi } from './callApi';
import type { Session, TestServer } from './startServer';

export const LISTING_TITLE = 'Xe đạp 26 inch';

export function createListing(server: TestServer, { token }: Session, fields = {}) {
  const body = { title: LISTING_TITLE, cityId: 'jp-nagoya', priceJpy: 6500, ...fields };
  return callApi<{ id: string }>(server, 'POST /listings', { token, body });
}

export function createShop(server: TestServer, { token }: Session) {
  const body = { name: 'Tạp hóa Quê Mình', cityId: 'jp-nagoya' };
  return callApi<{ id: string }>(server, 'POST /shops', { token, body });
}
