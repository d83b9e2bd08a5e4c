import { clickButton, clickTab } from '../support/preview/pageActions';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';

function openFromMe(row: string, moderationScreen?: string) {
  return async (context: ScenarioContext) => {
    await clickTab(context, 'Me');
    await context.page.getByText(context.t(`me.rows.${row}`), { exact: true }).click();
    if (moderationScreen)
      await clickButton(context, context.t(`moderation.screens.${moderationScreen}`));
  };
}

function stubEmptyPage(path: RegExp) {
  return ({ network }: ScenarioContext) =>
    network.stubResponse(path, { items: [], nextCursor: null });
}

function stubActionLog({ network }: ScenarioContext) {
  const items = [
    { action: 'auto_hide', targetType: 'listing', detail: 'Bán thẻ SIM không cần giấy tờ' },
    { action: 'dismiss', targetType: 'thread', detail: 'Chuyển nhà cần làm thủ tục gì?' },
    { action: 'import', targetType: 'rate', detail: 'JPY, USD, GOLD_SJC' },
  ].map((entry) => ({
    ...entry,
    id: entry.action,
    moderator: null,
    target: null,
    createdAt: new Date().toISOString(),
  }));
  return network.stubResponse(/actions$/, { items, nextCursor: null });
}

export const scenarios: Scenario[] = [
  { name: 'saved', account: 'member', run: openFromMe('Saved') },
  {
    name: 'saved-empty',
    account: 'member',
    prepare: stubEmptyPage(/saved$/),
    run: openFromMe('Saved'),
  },
  { name: 'my-posts', account: 'member', run: openFromMe('MyPosts') },
  {
    name: 'my-posts-empty',
    account: 'member',
    prepare: stubEmptyPage(/posts$/),
    run: openFromMe('MyPosts'),
  },
  { name: 'notifications', account: 'member', run: openFromMe('Notifications') },
  {
    name: 'notifications-empty',
    account: 'member',
    prepare: stubEmptyPage(/notifications$/),
    run: openFromMe('Notifications'),
  },
  { name: 'notification-settings', account: 'member', run: openFromMe('NotificationSettings') },
  { name: 'blocked-empty', account: 'member', run: openFromMe('BlockedMembers') },
  { name: 'moderation', account: 'moderator', run: openFromMe('Moderation') },
  { name: 'report-queue', account: 'moderator', run: openFromMe('Moderation', 'ReportQueue') },
  {
    name: 'report-queue-empty',
    account: 'moderator',
    prepare: stubEmptyPage(/reports$/),
    run: openFromMe('Moderation', 'ReportQueue'),
  },
  { name: 'banned-members', account: 'moderator', run: openFromMe('Moderation', 'BannedMembers') },
  {
    name: 'action-log-empty',
    account: 'moderator',
    prepare: stubEmptyPage(/actions$/),
    run: openFromMe('Moderation', 'ActionLog'),
  },
  {
    name: 'action-log',
    account: 'moderator',
    prepare: stubActionLog,
    run: openFromMe('Moderation', 'ActionLog'),
  },
];
