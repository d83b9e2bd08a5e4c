import { EMPTY_PAGE } from './emptyPage';
import { clickButton, fillInput, waitForText } from './pageActions';
import type { Scenario, ScenarioContext } from './Scenario';

interface FilteredList {
  path: string;
  openList: (context: ScenarioContext) => Promise<unknown>;
  /** The translation key of the search field's placeholder. */
  searchKey: string;
}

/** The states that the job list and the order list share. */
export function createListScenarios({ path, openList, searchKey }: FilteredList): Scenario[] {
  return [
    { name: 'list', run: openList },
    { name: 'list-loading', prepare: ({ network }) => network.stallRequests(path), run: openList },
    {
      name: 'list-empty',
      prepare: ({ network }) => network.stubResponse(path, EMPTY_PAGE),
      run: openList,
    },
    { name: 'list-error', prepare: ({ network }) => network.failRequests(path), run: openList },
    {
      name: 'list-no-match',
      async run(context) {
        await openList(context);
        await fillInput(context, context.t(searchKey), 'xyzxyz');
        await waitForText(context, context.t('common.noMatch'));
      },
    },
    {
      name: 'filter-sheet',
      async run(context) {
        await openList(context);
        await clickButton(context, context.t('common.filters'));
      },
    },
  ];
}
