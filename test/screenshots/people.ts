import { chainSteps, clickButton, clickTab, createClick } from '../support/preview/pageActions';
import { LONGEST_DISPLAY_NAME, patchItems } from '../support/preview/patchResponses';
import type { Scenario } from '../support/preview/Scenario';
import { createListStateScenarios } from '../support/preview/stateScenarios';

const LIST_PATH = /^\/people$/;

const openPeople = chainSteps(
  (context) => clickTab(context, 'Places'),
  createClick('people.title'),
);

export const scenarios: Scenario[] = [
  ...createListStateScenarios({
    name: 'list',
    path: LIST_PATH,
    open: openPeople,
    account: 'secondMember',
  }),
  {
    name: 'list-nearest',
    account: 'member',
    prepare: chainSteps(
      ({ setPosition }) => setPosition({ lat: 35.7, lng: 139.7 }),
      patchItems(LIST_PATH, { displayName: LONGEST_DISPLAY_NAME, distanceKm: 0 }),
    ),
    run: openPeople,
  },
  {
    name: 'list-no-match',
    account: 'member',
    run: chainSteps(openPeople, createClick('people.chooseCity'), (context) =>
      clickButton(context, /Hồ Chí Minh|ホーチミン/),
    ),
  },
  {
    name: 'consent',
    account: 'member',
    run: chainSteps(openPeople, ({ page }) => page.getByRole('switch').click()),
  },
];
