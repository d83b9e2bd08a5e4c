import { randomUUID } from 'node:crypto';
import { openFromTab, waitForSheet } from '../support/preview/menuSteps';
import {
  chainSteps,
  clickButton,
  createClick,
  fillInput,
  waitForText,
} from '../support/preview/pageActions';
import { LONGEST_DISPLAY_NAME, patchResponse } from '../support/preview/patchResponses';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import { readSignInCode } from '../support/server/accounts';

const openMe = openFromTab('Me');
const openSignIn = chainSteps(openFromTab('Me', 'common.signIn'), waitForSheet);
const openProfileForm = openFromTab('Me', 'me.editProfile');

async function requestCode(context: ScenarioContext) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await openSignIn(context);
  await fillInput(context, context.t('account.signIn.email'), email);
  await clickButton(context, context.t('account.signIn.sendCode'));
  return readSignInCode(context.server, email);
}

export const scenarios: Scenario[] = [
  { name: 'me-guest', run: openMe },
  { name: 'me-member', account: 'member', run: openMe },
  { name: 'me-banned', account: 'banned', run: openMe },
  {
    name: 'me-moderator-longest',
    account: 'moderator',
    prepare: patchResponse(/^\/me$/, { displayName: LONGEST_DISPLAY_NAME }),
    run: openMe,
  },
  { name: 'theme-sheet', run: openFromTab('Me', 'me.theme') },
  { name: 'sources', run: openFromTab('Me', 'sources.title') },
  { name: 'sign-in-email', run: openSignIn },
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
      await openProfileForm(context);
      await fillInput(context, context.t('account.profile.displayName'), 'Nguyễn '.repeat(7));
      await clickButton(context, context.t('common.saveChanges'));
    },
  },
  {
    name: 'city-picker',
    account: 'member',
    run: chainSteps(openProfileForm, createClick('account.profile.city')),
  },
  { name: 'account', account: 'member', run: openFromTab('Me', 'account.title') },
  {
    name: 'delete-account',
    account: 'member',
    run: openFromTab('Me', 'account.title', 'account.deletion.action'),
  },
];
