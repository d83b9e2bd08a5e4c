import {
  chainSteps,
  clickTab,
  createClick,
  fillInput,
  waitForText,
  type Step,
} from './pageActions';

const SHEET_OPENING_MS = 600;

/** Focusing a field of a sheet that is still opening makes the browser scroll the whole app. */
export const waitForSheet: Step = ({ page }) => page.waitForTimeout(SHEET_OPENING_MS);

/** Opens `tab`, then clicks the button of each translation key in turn. */
export function openFromTab(tab: string, ...translationKeys: string[]): Step {
  return chainSteps((context) => clickTab(context, tab), ...translationKeys.map(createClick));
}

export function openModerationScreen(screen: string): Step {
  return openFromTab('Me', 'me.rows.Moderation', `moderation.screens.${screen}`);
}

export function openHomeTile(tile: string): Step {
  return ({ page, t }) =>
    page.getByRole('button', { name: t(`home.tiles.${tile}`), exact: true }).click();
}

/** Pastes `rows` into an editor's CSV form, and waits for the text of `expectedKey`. */
export function pasteCsv(screen: string, rows: string[], expectedKey: string): Step {
  return chainSteps(openModerationScreen(screen), async (context) => {
    await context.page.getByRole('tab', { name: context.t('csvImport.modes.csv') }).click();
    await fillInput(context, context.t('csvImport.field'), rows.join('\n'));
    await waitForText(context, context.t(expectedKey));
  });
}
