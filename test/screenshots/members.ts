import { openFromTab } from '../support/preview/menuSteps';
import { chainSteps, clickButton, createClick, type Step } from '../support/preview/pageActions';
import {
  LONGEST_DISPLAY_NAME,
  patchResponse,
  repeatToLength,
} from '../support/preview/patchResponses';
import type { Scenario } from '../support/preview/Scenario';
import { createPageScenarios, createStateScenarios } from '../support/preview/stateScenarios';
import { callApi } from '../support/server/callApi';

const PROFILE_PATH = /^\/users\//;
const BLOCKS_PATH = /^\/me\/blocks$/;
const MEMBER = { avatarUrl: null, isModerator: false, isDeleted: false };

const openBlockedMembers = openFromTab('Me', 'me.rows.BlockedMembers');

/** Opens the profile of another member than the test logins, through one of their threads. */
const openProfile: Step = async (context) => {
  const { items } = await callApi<{
    items: { title: string; author: { id: string; displayName: string } }[];
  }>(context.server, 'GET /threads');
  const loginIds = Object.values(context.server.sessions).map(({ user }) => user.id);
  const thread = items.find(({ author }) => !loginIds.includes(author.id));
  await openFromTab('Forum')(context);
  await clickButton(context, thread?.title ?? '');
  await context.page.getByRole('link', { name: thread?.author.displayName }).first().click();
};

const restrictProfile = patchResponse(PROFILE_PATH, { isHidden: true, banned: true });

export const scenarios: Scenario[] = [
  { name: 'profile', run: openProfile },
  {
    name: 'profile-longest',
    prepare: patchResponse(PROFILE_PATH, {
      displayName: LONGEST_DISPLAY_NAME,
      bio: repeatToLength('Du học sinh năm hai ở Tokyo, đang ôn N2. ', 300),
      role: 'moderator',
    }),
    run: openProfile,
  },
  {
    name: 'profile-blocked',
    account: 'member',
    prepare: patchResponse(PROFILE_PATH, { isBlocked: true, bio: '', avatarUrl: null }),
    run: openProfile,
  },
  { name: 'profile-hidden', account: 'moderator', prepare: restrictProfile, run: openProfile },
  {
    name: 'profile-menu-moderator',
    account: 'moderator',
    prepare: restrictProfile,
    run: chainSteps(openProfile, createClick('common.more')),
  },
  ...createPageScenarios({ name: 'profile', path: PROFILE_PATH, open: openProfile }),
  {
    name: 'blocked',
    account: 'member',
    prepare: patchResponse(BLOCKS_PATH, {
      items: ['Quốc Bảo', LONGEST_DISPLAY_NAME].map((id) => ({ ...MEMBER, id, displayName: id })),
    }),
    run: openBlockedMembers,
  },
  { name: 'blocked-empty', account: 'member', run: openBlockedMembers },
  ...createStateScenarios({
    name: 'blocked',
    path: BLOCKS_PATH,
    open: openBlockedMembers,
    account: 'member',
  }),
];
