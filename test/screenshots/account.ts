import { randomUUID } from 'node:crypto';
import { clickButton, clickTab, fillInput, waitForText } from '../support/preview/pageActions';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import { readSignInCode } from '../support/server/accounts';

async function openFromMe(context: ScenarioContext, key: string) {
  await clickTab(context, 'Me');
  await clickButton(context, context.t(key));
}

async function requestCode(context: ScenarioContext) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await openFromMe(context, 'common.signIn');
  await fillInput(context, context.t('account.signIn.email'), email);
  await clickButton(context, context.t('account.signIn.sendCode'));
  return readSignInCode(context.server, email);
}

export const scenarios: Scenario[] = [
  { name: 'me-guest', run: (context) => clickTab(context, 'Me') },
  { name: 'me-member', account: 'member', run: (context) => clickTab(context, 'Me') },
  { name: 'me-banned', account: 'banned', run: (context) => clickTab(context, 'Me') },
  { name: 'theme-sheet', run: (context) => openFromMe(context, 'me.theme') },
  { name: 'sources', run: (context) => openFromMe(context, 'sources.title') },
  { name: 'sign-in-email', run: (context) => openFromMe(context, 'common.signIn') },
  {
    name: 'sign-in-wrong-code',
    async run(context) {
      const code = await requestCode(context);
      const wrongCode = code === '000000' ? '000001' : '000000';
      await fillInput(context, context.t('account.signIn.code'), wrongCode);
      await waitForText(context, context.t('errorCodes.invalid_code'));
    },
  },
  {
    name: 'sign-in-display-name',
    async run(context) {
      await fillInput(context, context.t('account.signIn.code'), await requestCode(context));
      await waitForText(context, context.t('account.signIn.welcome'));
    },
  },
  {
    name: 'edit-profile',
    account: 'member',
    async run(context) {
      await openFromMe(context, 'me.editProfile');
      await fillInput(context, context.t('account.profile.displayName'), 'Nguyễn '.repeat(7));
      await clickButton(context, context.t('common.saveChanges'));
    },
  },
  {
    name: 'city-picker',
    account: 'member',
    async run(context) {
      await openFromMe(context, 'me.editProfile');
      await clickButton(context, context.t('account.profile.city'));
    },
  },
  {
    name: 'delete-account',
    account: 'member',
    async run(context) {
      await openFromMe(context, 'account.title');
      await clickButton(context, context.t('account.deletion.action'));
    },
  },
];
