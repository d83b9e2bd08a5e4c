import type { Scenario, ScenarioContext } from './Scenario';

/** `name` matches a part of the accessible name; the first match wins. */
export async function clickButton({ page }: ScenarioContext, name: string | RegExp) {
  await page.getByRole('button', { name }).first().click();
}

export async function clickTab({ page, t }: ScenarioContext, tab: string) {
  await page.getByRole('tab', { name: t(`common.tabs.${tab}`), exact: true }).click();
}

export async function fillInput({ page }: ScenarioContext, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function waitForText({ page }: ScenarioContext, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export type Step = Scenario['run'];

export function chainSteps(...steps: Step[]): Step {
  return async (context) => {
    for (const step of steps) await step(context);
  };
}

export function createClick(translationKey: string): Step {
  return (context) => clickButton(context, context.t(translationKey));
}
