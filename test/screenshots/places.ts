import {
  chainSteps,
  createClick,
  clickButton,
  clickTab,
  fillInput,
  waitForText,
} from '../support/preview/pageActions';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import { callApi } from '../support/server/callApi';

const EMPTY_PAGE = { items: [], nextCursor: null };
/** A click during the animation makes the browser scroll the sheet's container. */
const SHEET_OPENING_MS = 1500;
const AGENCY = 'Du học Ánh Dương';
const openPlaces = (context: ScenarioContext) => clickTab(context, 'Places');
const locateInTokyo = ({ setPosition }: ScenarioContext) => setPosition({ lat: 35.7, lng: 139.7 });

function createPlaceVisit(name: string, country = 'VN'): Scenario['run'] {
  return async (context) => {
    await openPlaces(context);
    await context.page.getByRole('tab', { name: context.t(`common.countries.${country}`) }).click();
    await clickButton(context, name);
  };
}

async function scrollToEnd(context: ScenarioContext) {
  await waitForText(context, context.t('places.reviews'));
  await context.page.mouse.move(150, 400);
  await context.page.mouse.wheel(0, 560);
}

async function stubLongestText({ server, network }: ScenarioContext) {
  const { items } = await callApi<{ items: { id: string }[] }>(server, 'GET /places?q=anh+duong');
  const place = {
    ...(await callApi<object>(server, `GET /places/${items[0]?.id}`)),
    name: `${AGENCY} `.repeat(8).slice(0, 120),
    address: '18 Duy Tân, phường Dịch Vọng Hậu, '.repeat(9).slice(0, 300),
    website: `https://${'anhduong'.repeat(10)}.example`,
    ratingCount: 12_345,
    distanceKm: 3670.4,
  };
  await network.stubResponse(/^\/places$/, { ...EMPTY_PAGE, items: [place] });
  await network.stubResponse(/^\/places\/[^/]+$/, place);
}

const visitAgency = createPlaceVisit(AGENCY);
const openForm = chainSteps(openPlaces, createClick('places.add'));
const openPeople = chainSteps(openPlaces, createClick('people.title'));

export const scenarios: Scenario[] = [
  { name: 'list', run: openPlaces },
  { name: 'list-nearest', account: 'moderator', prepare: locateInTokyo, run: openPlaces },
  {
    name: 'list-location-blocked',
    run: chainSteps(openPlaces, createClick('places.location.enable')),
  },
  {
    name: 'list-loading',
    prepare: ({ network }) => network.stallRequests('/places'),
    run: openPlaces,
  },
  {
    name: 'list-empty',
    prepare: ({ network }) => network.stubResponse('/places', EMPTY_PAGE),
    run: openPlaces,
  },
  {
    name: 'list-error',
    prepare: ({ network }) => network.failRequests('/places'),
    run: openPlaces,
  },
  {
    name: 'list-no-match',
    async run(context) {
      await openPlaces(context);
      await fillInput(context, context.t('places.search'), 'shinjuku');
      await waitForText(context, context.t('common.noMatch'));
    },
  },
  { name: 'list-longest-text', prepare: stubLongestText, run: openPlaces },
  { name: 'place', run: visitAgency },
  { name: 'place-reviews', account: 'member', run: chainSteps(visitAgency, scrollToEnd) },
  {
    name: 'place-company',
    account: 'moderator',
    run: chainSteps(createPlaceVisit('Sông Hàn'), scrollToEnd),
  },
  { name: 'place-station', run: createPlaceVisit('高田馬場', 'JP') },
  {
    name: 'place-zoomed-out',
    run: chainSteps(createPlaceVisit('Mai Vàng'), createClick('places.zoomOut')),
  },
  { name: 'place-longest-text', prepare: stubLongestText, run: visitAgency },
  {
    name: 'place-offline',
    run: chainSteps(
      visitAgency,
      (context) => waitForText(context, 'Lê Ngọc Mai'),
      createClick('common.back'),
      ({ network }) => network.goOffline(),
      (context) => clickButton(context, AGENCY),
    ),
  },
  {
    name: 'review-edit',
    account: 'member',
    run: chainSteps(visitAgency, createClick('places.editReview')),
  },
  {
    name: 'review-banned',
    account: 'banned',
    run: chainSteps(
      visitAgency,
      createClick('places.writeReview'),
      ({ page }) => page.waitForTimeout(SHEET_OPENING_MS),
      ({ page }) => page.getByRole('radio').nth(2).click(),
      createClick('places.review.send'),
    ),
  },
  {
    name: 'form-edit',
    account: 'moderator',
    run: chainSteps(visitAgency, createClick('common.more'), createClick('common.edit')),
  },
  {
    name: 'form-errors',
    account: 'moderator',
    run: chainSteps(openForm, createClick('places.add')),
  },
  { name: 'people', account: 'member', prepare: locateInTokyo, run: openPeople },
  { name: 'people-without-location', account: 'secondMember', run: openPeople },
  {
    name: 'people-consent',
    account: 'member',
    run: chainSteps(openPeople, ({ page }) => page.getByRole('switch').click()),
  },
  {
    name: 'people-empty',
    account: 'member',
    prepare: ({ network }) => network.stubResponse('/people', EMPTY_PAGE),
    run: openPeople,
  },
  {
    name: 'people-loading',
    account: 'member',
    prepare: ({ network }) => network.stallRequests('/people'),
    run: openPeople,
  },
  {
    name: 'people-error',
    account: 'member',
    prepare: ({ network }) => network.failRequests('/people'),
    run: openPeople,
  },
];
