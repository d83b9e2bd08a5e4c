import {
  chainSteps,
  createClick,
  clickButton,
  clickTab,
  fillInput,
  waitForText,
} from '../support/preview/pageActions';
import {
  patchItems,
  patchResponse,
  repeatToLength,
  withLongestName,
} from '../support/preview/patchResponses';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import {
  createListStateScenarios,
  createNextPageScenario,
  createPageScenarios,
} from '../support/preview/stateScenarios';

const LIST_PATH = /^\/places$/;
const PLACE_PATH = /^\/places\/[^/]+$/;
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

const LONGEST_PLACE = {
  name: repeatToLength(`${AGENCY} `, 120),
  address: repeatToLength('18 Duy Tân, phường Dịch Vọng Hậu, ', 300),
  website: `https://${'anhduong'.repeat(10)}.example`,
  ratingAvg: 4.5,
  ratingCount: 12_345,
  distanceKm: 3670.4,
};

const visitAgency = createPlaceVisit(AGENCY);
const openForm = chainSteps(openPlaces, createClick('places.add'));
const list = { name: 'list', path: LIST_PATH, open: openPlaces };

export const scenarios: Scenario[] = [
  ...createListStateScenarios(list),
  createNextPageScenario(list, 'failed'),
  { name: 'list-nearest', account: 'moderator', prepare: locateInTokyo, run: openPlaces },
  {
    name: 'list-location-blocked',
    run: chainSteps(openPlaces, createClick('places.location.enable')),
  },
  {
    name: 'list-no-match',
    async run(context) {
      await openPlaces(context);
      await fillInput(context, context.t('places.search'), 'shinjuku');
      await waitForText(context, context.t('common.noMatch'));
    },
  },
  { name: 'list-longest-text', prepare: patchItems(LIST_PATH, LONGEST_PLACE), run: openPlaces },
  { name: 'place', run: visitAgency },
  {
    name: 'place-reviews',
    account: 'member',
    prepare: patchItems(/\/reviews$/, ({ author }) => ({ author: withLongestName(author) })),
    run: chainSteps(visitAgency, scrollToEnd),
  },
  {
    name: 'place-company',
    account: 'moderator',
    run: chainSteps(createPlaceVisit('Sông Hàn'), scrollToEnd),
  },
  {
    name: 'place-without-reviews',
    run: chainSteps(createPlaceVisit('高田馬場', 'JP'), scrollToEnd),
  },
  { name: 'place-station', run: createPlaceVisit('高田馬場', 'JP') },
  {
    name: 'place-zoomed-out',
    run: chainSteps(createPlaceVisit('Mai Vàng'), createClick('places.zoomOut')),
  },
  {
    name: 'place-longest-text',
    prepare: patchResponse(PLACE_PATH, LONGEST_PLACE),
    run: visitAgency,
  },
  ...createPageScenarios({ name: 'place', path: PLACE_PATH, open: visitAgency }),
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
  {
    name: 'form-coordinates',
    account: 'moderator',
    async run(context) {
      await openForm(context);
      await fillInput(context, context.t('places.fields.coordinates'), '21.0285, 105.8542');
      await clickButton(context, context.t('places.fields.useDevice'));
      await context.page
        .getByText(context.t('places.location.blocked'))
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
];
