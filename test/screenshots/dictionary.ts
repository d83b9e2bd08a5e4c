import { clickButton, clickTab, fillInput, waitForText } from '../support/preview/pageActions';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import { callApi } from '../support/server/callApi';
import { runSql } from '../support/server/runSql';
import { saveWords } from '../support/server/words';

export const needsDictionary = true;

const SHEET_OPENING_MS = 600;
const SAVED_WORDS = ['勉強会', '病院', '給料', '在留カード', '残業', '食べる'];

const saveSampleWords = ({ server }: ScenarioContext) =>
  saveWords(server, server.sessions.member, SAVED_WORDS);

async function openFromLearn(context: ScenarioContext, name: string) {
  await clickTab(context, 'Learn');
  await clickButton(context, name);
}

const openDictionary = (context: ScenarioContext) =>
  openFromLearn(context, context.t('home.search'));

const typeQuery = (context: ScenarioContext, query: string) =>
  fillInput(context, context.t('dictionary.searchLabel'), query);

async function searchFor(context: ScenarioContext, query: string, expectedText: string) {
  await openDictionary(context);
  await typeQuery(context, query);
  await context.page.getByText(expectedText, { exact: true }).first().waitFor();
}

async function openWord(context: ScenarioContext, word: string) {
  await searchFor(context, word, word);
  await clickButton(context, context.t('dictionary.openDetails', { word }));
  await waitForText(context, context.t('dictionary.kanji.title'));
}

async function openCorrections(context: ScenarioContext) {
  await clickTab(context, 'Me');
  await clickButton(context, context.t('me.rows.Moderation'));
  await clickButton(context, context.t('moderation.screens.Corrections'));
}

/** Gives every thread a body with Japanese in it, without changing the samples. */
const stubThreadBody = ({ page }: ScenarioContext) =>
  page.route(/\/threads\/[\w-]+$/, async (route) => {
    const response = await route.fetch();
    const body = 'Muốn xin nghỉ phép thì nói 有給休暇を取りたいです với 班長 có được không ạ?';
    await route.fulfill({ response, json: { ...((await response.json()) as object), body } });
  });

async function openThread(context: ScenarioContext) {
  const { items } = await callApi<{ items: { title: string }[] }>(context.server, 'GET /threads');
  await clickTab(context, 'Forum');
  await clickButton(context, items[0]?.title ?? '');
  await waitForText(context, '班長');
}

async function revealCard(context: ScenarioContext) {
  await clickButton(context, context.t('words.review.showAnswer'));
  await waitForText(context, context.t('words.review.ratings.easy'));
}

const createMemberScenario = (name: string, run: Scenario['run']): Scenario => ({
  name,
  account: 'member',
  prepare: saveSampleWords,
  run,
});

export const scenarios: Scenario[] = [
  createMemberScenario('results', (context) => searchFor(context, '勉強しました', '勉強')),
  { name: 'word', run: (context) => openWord(context, '勉強') },
  createMemberScenario('offline', async (context) => {
    await openDictionary(context);
    for (const query of ['benkyou', '病院', '給料', '在留カード', '残業']) {
      await typeQuery(context, query);
      await context.page.keyboard.press('Enter');
      await context.page.waitForFunction(
        (text) => localStorage.getItem('recentLookups')?.includes(`"query":"${text}"`),
        query,
      );
    }
    await typeQuery(context, '');
    await context.network.goOffline();
  }),
  { name: 'first-use', run: openDictionary },
  { name: 'sentence', run: (context) => searchFor(context, '明日は会社を休みます', '会社') },
  { name: 'han-viet', run: (context) => searchFor(context, 'miễn cưỡng', '勉強') },
  {
    name: 'no-match',
    run: (context) => searchFor(context, 'qqqxxx', context.t('common.noMatch')),
  },
  {
    name: 'too-long',
    run: (context) =>
      searchFor(context, 'あ'.repeat(51), context.t('dictionary.tooLong', { max: 50 })),
  },
  {
    name: 'search-loading',
    prepare: ({ network }) => network.stallRequests(/^\/dictionary$/),
    run: (context) => openDictionary(context).then(() => typeQuery(context, '水')),
  },
  {
    name: 'search-error',
    prepare: ({ network }) => network.failRequests(/^\/dictionary$/),
    run: (context) => searchFor(context, '水', context.t('common.loadFailed')),
  },
  { name: 'word-long', run: (context) => openWord(context, '社会保険労務士') },
  {
    name: 'conjugations',
    async run(context) {
      await openWord(context, '食べる');
      await clickButton(context, context.t('dictionary.verbForms'));
    },
  },
  {
    name: 'kanji',
    async run(context) {
      await openWord(context, '勉強');
      await clickButton(context, /^強,/);
      await waitForText(context, context.t('dictionary.kanji.strokeOrder'));
      await context.page.waitForTimeout(2000);
    },
  },
  createMemberScenario('correction-form', async (context) => {
    await openWord(context, '残業');
    await clickButton(context, context.t('dictionary.correction.suggest'));
    await context.page.waitForTimeout(SHEET_OPENING_MS);
    await clickButton(context, context.t('dictionary.correction.send'));
  }),
  { name: 'corrections', account: 'moderator', run: openCorrections },
  {
    name: 'corrections-empty',
    account: 'moderator',
    prepare: ({ network }) =>
      network.stubResponse('/moderation/dictionary-corrections', { items: [], nextCursor: null }),
    run: openCorrections,
  },
  { name: 'lookup-text', prepare: stubThreadBody, run: openThread },
  {
    name: 'lookup-sheet',
    prepare: stubThreadBody,
    async run(context) {
      await openThread(context);
      await context.page.getByRole('link', { name: '有給休暇を取りたいです' }).click();
      await waitForText(context, context.t('dictionary.sections.sentencePart'));
    },
  },
  { name: 'learn-guest', run: (context) => clickTab(context, 'Learn') },
  {
    name: 'topic-list',
    run: (context) => openFromLearn(context, context.t('words.topics.immigration')),
  },
  createMemberScenario('learn-member', (context) => clickTab(context, 'Learn')),
  {
    name: 'level-list',
    run: (context) => openFromLearn(context, context.t('words.levelTitle', { level: 'N4' })),
  },
  createMemberScenario('my-words-no-match', async (context) => {
    await openFromLearn(context, context.t('words.title'));
    await fillInput(context, context.t('words.search'), 'qqq');
  }),
  createMemberScenario('word-offline', async (context) => {
    await openFromLearn(context, context.t('words.title'));
    await waitForText(context, '残業');
    await context.network.goOffline();
    await clickButton(context, context.t('dictionary.openDetails', { word: '残業' }));
  }),
  createMemberScenario('my-words', (context) => openFromLearn(context, context.t('words.title'))),
  {
    name: 'my-words-empty',
    account: 'moderator',
    run: (context) => openFromLearn(context, context.t('words.title')),
  },
  createMemberScenario('review-answer', async (context) => {
    await openFromLearn(context, context.t('words.review.start'));
    await revealCard(context);
  }),
  {
    name: 'review-summary',
    account: 'secondMember',
    async prepare({ server }) {
      const session = server.sessions.secondMember;
      // An earlier variant has rated these words.
      await runSql(server, 'DELETE FROM saved_words WHERE user_id = $1', [session.user.id]);
      await saveWords(server, session, SAVED_WORDS.slice(0, 3));
    },
    async run(context) {
      await openFromLearn(context, context.t('words.review.start'));
      for (const rating of ['hard', 'easy', 'easy']) {
        await revealCard(context);
        await clickButton(context, context.t(`words.review.ratings.${rating}`));
      }
      await waitForText(context, context.t('words.review.difficultWords'));
    },
  },
];
