import { EMPTY_PAGE } from '../support/preview/emptyPage';
import { openFromTab, openModerationScreen } from '../support/preview/menuSteps';
import {
  patchItems,
  patchResponse,
  repeatToLength,
  withLongestName,
} from '../support/preview/patchResponses';
import type { Scenario } from '../support/preview/Scenario';
import { createListStateScenarios, createStateScenarios } from '../support/preview/stateScenarios';

const REPORTS_PATH = /^\/moderation\/reports$/;
const ACTIONS_PATH = /^\/moderation\/actions$/;

const openReports = openModerationScreen('ReportQueue');
const openBans = openModerationScreen('BannedMembers');
const openActionLog = openModerationScreen('ActionLog');
const openFreshness = openModerationScreen('Freshness');

const stubActionLog = patchResponse(ACTIONS_PATH, {
  items: [
    { action: 'auto_hide', targetType: 'listing', detail: 'Bán thẻ SIM không cần giấy tờ' },
    { action: 'dismiss', targetType: 'thread', detail: 'Chuyển nhà cần làm thủ tục gì?' },
    { action: 'reject', targetType: 'correction', detail: '勉強机' },
    { action: 'import', targetType: 'rate', detail: 'JPY, USD, GOLD_SJC' },
  ].map((entry) => ({
    ...entry,
    id: entry.action,
    moderator: null,
    target: null,
    createdAt: new Date().toISOString(),
  })),
});

const moderatorScenarios: Scenario[] = [
  { name: 'menu', run: openFromTab('Me', 'me.rows.Moderation') },
  ...createListStateScenarios({ name: 'reports', path: REPORTS_PATH, open: openReports }),
  {
    name: 'reports-longest',
    prepare: patchItems(REPORTS_PATH, ({ target, author }) => ({
      target: {
        ...(target as object),
        title: repeatToLength('Việc nhẹ lương cao không cần giấy tờ ', 120),
        status: 'hidden',
      },
      author: withLongestName(author),
      isAuthorBanned: true,
    })),
    run: openReports,
  },
  ...createListStateScenarios({ name: 'bans', path: /^\/moderation\/bans$/, open: openBans }),
  { name: 'action-log', prepare: stubActionLog, run: openActionLog },
  {
    name: 'action-log-empty',
    prepare: ({ network }) => network.stubResponse(ACTIONS_PATH, EMPTY_PAGE),
    run: openActionLog,
  },
  ...createStateScenarios({ name: 'action-log', path: ACTIONS_PATH, open: openActionLog }),
  { name: 'freshness', run: openFreshness },
  ...createStateScenarios({ name: 'freshness', path: /freshness$/, open: openFreshness }),
];

export const scenarios = moderatorScenarios.map((scenario): Scenario => ({
  ...scenario,
  account: 'moderator',
}));
