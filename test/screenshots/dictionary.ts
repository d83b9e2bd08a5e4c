import { openFromTab, openModerationScreen, waitForSheet } from '../support/preview/menuSteps';
import {
  chainSteps,
  clickButton,
  clickTab,
  createClick,
  fillInput,
  waitForText,
  type Step,
} from '../support/preview/pageActions';
import {
  patchItems,
  patchResponse,
  repeatToLength,
  withLongestName,
} from '../support/preview/patchResponses';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import { createListStateScenarios, createPageScenarios } from '../support/preview/stateScenarios';
import { callApi } from '../support/server/callApi';
import { saveWords } from '../support/server/words';

export const needsDictionary = true;

const STROKE_ANIMATION_MS = 2000;
const SEARCH_PATH = /^\/dictionary$/;
const CORRECTIONS_PATH = /^\/moderation\/dictionary-corrections$/;

const openDictionary = openFromTab('Learn', 'home.search');
const openCorrections = openModerationScreen('Corrections');
const saveRelatedWord: Step = ({ server }) => saveWords(server, server.sessions.member, ['勉強会']);

const typeQuery = (context: ScenarioContext, query: string) =>
  fillInput(context, context.t('dictionary.searchLabel'), query);

async function searchDictionary(context: ScenarioContext, query: string, expectedText: string) {
  await openDictionary(context);
  await typeQuery(context, query);
  await context.page.getByText(expectedText, { exact: true }).first().waitFor();
}

function openWord(word: string): Step {
  return async (context) => {
    await searchDictionary(context, word, word);
    await clickButton(context, context.t('dictionary.openDetails', { word }));
  };
}

const openKanji = chainSteps(openWord('勉強'), (context) => clickButton(context, /^強,/));

async function recordLookups(context: ScenarioContext) {
  await openDictionary(context);
  for (const query of ['benkyou', '病院', '在留カード', '残業']) {
    await typeQuery(context, query);
    await context.page.keyboard.press('Enter');
    await context.page.waitForFunction(
      (text) => localStorage.getItem('recentLookups')?.includes(`"query":"${text}"`),
      query,
    );
  }
}

const addJapaneseToThread = patchResponse(/^\/threads\/[\w-]+$/, {
  body: 'Muốn xin nghỉ phép thì nói 有給休暇を取りたいです với 班長 có được không ạ?',
});

async function openThread(context: ScenarioContext) {
  const { items } = await callApi<{ items: { title: string }[] }>(context.server, 'GET /threads');
  await clickTab(context, 'Forum');
  await clickButton(context, items[0]?.title ?? '');
  await waitForText(context, '班長');
}

const searchScenarios: Scenario[] = [
  { name: 'first-use', run: openDictionary },
  {
    name: 'results',
    account: 'member',
    prepare: saveRelatedWord,
    run: (context) => searchDictionary(context, '勉強しました', '勉強'),
  },
  { name: 'sentence', run: (context) => searchDictionary(context, '明日は会社を休みます', '会社') },
  { name: 'han-viet', run: (context) => searchDictionary(context, 'miễn cưỡng', '勉強') },
  {
    name: 'no-match',
    run: (context) => searchDictionary(context, 'qqqxxx', context.t('common.noMatch')),
  },
  {
    name: 'too-long',
    run: (context) =>
      searchDictionary(context, 'あ'.repeat(51), context.t('dictionary.tooLong', { max: 50 })),
  },
  {
    name: 'search-loading',
    prepare: ({ network }) => network.stallRequests(SEARCH_PATH),
    run: chainSteps(openDictionary, (context) => typeQuery(context, '水')),
  },
  {
    name: 'search-error',
    prepare: ({ network }) => network.failRequests(SEARCH_PATH),
    run: (context) => searchDictionary(context, '水', context.t('common.loadFailed')),
  },
  {
    name: 'search-offline',
    account: 'member',
    run: chainSteps(
      recordLookups,
      (context) => typeQuery(context, ''),
      ({ network }) => network.goOffline(),
    ),
  },
  { name: 'lookup-text', prepare: addJapaneseToThread, run: openThread },
  {
    name: 'lookup-sheet',
    prepare: addJapaneseToThread,
    async run(context) {
      await openThread(context);
      await context.page.getByRole('link', { name: '有給休暇を取りたいです' }).click();
      await waitForText(context, context.t('dictionary.sections.sentencePart'));
    },
  },
];

const pageScenarios: Scenario[] = [
  { name: 'word', run: openWord('勉強') },
  { name: 'word-long', run: openWord('社会保険労務士') },
  { name: 'word-untranslated', run: openWord('膠着語') },
  { name: 'word-saved', account: 'member', run: openWord('引っ越す') },
  ...createPageScenarios({
    name: 'word',
    path: /^\/dictionary\/entries\//,
    open: openWord('勉強'),
  }),
  {
    name: 'conjugations',
    run: chainSteps(openWord('食べる'), createClick('dictionary.verbForms')),
  },
  {
    name: 'kanji',
    run: chainSteps(openKanji, ({ page }) => page.waitForTimeout(STROKE_ANIMATION_MS)),
  },
  ...createPageScenarios({ name: 'kanji', path: /^\/kanji\//, open: openKanji }),
];

const correctionScenarios: Scenario[] = [
  {
    name: 'correction-senses',
    account: 'member',
    run: chainSteps(openWord('勉強'), createClick('dictionary.correction.suggest')),
  },
  {
    name: 'correction-form',
    account: 'member',
    run: chainSteps(
      openWord('残業'),
      createClick('dictionary.correction.suggest'),
      waitForSheet,
      createClick('dictionary.correction.send'),
    ),
  },
  ...createListStateScenarios({
    name: 'corrections',
    path: CORRECTIONS_PATH,
    open: openCorrections,
    account: 'moderator',
  }),
  {
    name: 'corrections-longest',
    account: 'moderator',
    prepare: patchItems(CORRECTIONS_PATH, ({ author }) => ({
      author: withLongestName(author),
      meanings: [repeatToLength('bàn học của học sinh, ', 300)],
      note: repeatToLength('Nghĩa này hay gặp trong sách giáo khoa. ', 500),
    })),
    run: openCorrections,
  },
];

export const scenarios = [...searchScenarios, ...pageScenarios, ...correctionScenarios];
