import { openFromTab } from '../support/preview/menuSteps';
import { patchResponse, repeatToLength, withLongestName } from '../support/preview/patchResponses';
import type { Scenario } from '../support/preview/Scenario';
import {
  createListStateScenarios,
  createNextPageScenario,
  createStateScenarios,
} from '../support/preview/stateScenarios';

const inbox = {
  name: 'inbox',
  path: /^\/me\/notifications$/,
  open: openFromTab('Me', 'me.rows.Notifications'),
  account: 'member',
} as const;

const settings = {
  name: 'settings',
  path: /^\/me\/notification-settings$/,
  open: openFromTab('Me', 'me.rows.NotificationSettings'),
  account: 'member',
} as const;

/** The longest reply notification, followed by moderators' decisions. */
const addDecisions = patchResponse(inbox.path, ({ items }) => {
  const [first] = items as { actor: object; target: object }[];
  const title = repeatToLength('Công ty không trả tiền tăng ca ', 120);
  const correction = { targetType: 'correction', title: '勉強机', excerpt: 'bàn học' };
  const notifications = [
    { event: 'reply', actor: withLongestName(first?.actor), target: { title } },
    { event: 'correction_accepted', target: correction },
    { event: 'correction_rejected', target: correction, isRead: true },
    { event: 'auto_hidden', target: {}, isRead: true },
    { event: 'restored', target: { targetType: 'member' }, isRead: true },
  ];
  return {
    items: notifications.map(({ target, ...fields }) => ({
      ...first,
      id: fields.event,
      actor: null,
      target: { ...first?.target, ...target },
      ...fields,
    })),
  };
});

export const scenarios: Scenario[] = [
  ...createListStateScenarios(inbox),
  createNextPageScenario(inbox, 'loading'),
  { name: 'inbox-decisions', account: 'member', prepare: addDecisions, run: inbox.open },
  { name: 'settings', account: 'member', run: settings.open },
  ...createStateScenarios(settings),
];
