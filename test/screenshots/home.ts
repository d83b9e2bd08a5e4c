import { EMPTY_PAGE } from '../support/preview/emptyPage';
import { chainSteps, waitForText, type Step } from '../support/preview/pageActions';
import { stubNoRates, stubOutdatedRates } from '../support/preview/rateStubs';
import type { Scenario } from '../support/preview/Scenario';

const SECTION_PATHS = /^\/(rates|weather|me\/weather-cities|news)/;

const waitForHome: Step = (context) => waitForText(context, 'Hasu');
const stubNoNews: Step = ({ network }) => network.stubResponse('/news', EMPTY_PAGE);

export const scenarios: Scenario[] = [
  { name: 'home', account: 'member', run: waitForHome },
  { name: 'home-empty', prepare: chainSteps(stubNoRates, stubNoNews), run: waitForHome },
  {
    name: 'home-loading',
    account: 'member',
    prepare: ({ network }) => network.stallRequests(SECTION_PATHS),
    run: waitForHome,
  },
  {
    name: 'home-error',
    account: 'member',
    prepare: ({ network }) => network.failRequests(SECTION_PATHS),
    run: waitForHome,
  },
  { name: 'home-outdated', account: 'member', prepare: stubOutdatedRates, run: waitForHome },
  {
    name: 'home-offline',
    account: 'member',
    async run(context) {
      for (const text of ['₫', '°', 'Mùa đông đầu tiên']) await waitForText(context, text);
      await context.network.dropRequests('/');
      await context.page.reload();
    },
  },
];
