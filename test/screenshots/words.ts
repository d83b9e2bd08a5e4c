import { openFromTab } from '../support/preview/menuSteps';
import {
  chainSteps,
  clickButton,
  createClick,
  fillInput,
  waitForText,
  type Step,
} from '../support/preview/pageActions';
import { patchResponse } from '../support/preview/patchResponses';
import type { Scenario } from '../support/preview/Scenario';
import {
  createListStateScenarios,
  createNextPageScenario,
} from '../support/preview/stateScenarios';
import { runSql } from '../support/server/runSql';
import { saveWords } from '../support/server/words';

export const needsDictionary = true;

const DUE_WORDS_PATH = /^\/me\/words\/due$/;

const openLearn = openFromTab('Learn');
const openMyWords = openFromTab('Learn', 'words.title');
const openReview = openFromTab('Learn', 'words.review.start');
const revealCard = createClick('words.review.showAnswer');

const topicList = {
  name: 'topic-list',
  path: /^\/dictionary\/topics\//,
  open: openFromTab('Learn', 'words.topics.immigration'),
};

/** Applies `condition` to the review's request, once the Learn tab has the count of due words. */
function createReviewScenario(state: string, condition: Step): Scenario {
  const waitForCount: Step = (context) => waitForText(context, context.t('words.review.start'));
  return {
    name: `review-${state}`,
    account: 'member',
    run: chainSteps(openLearn, waitForCount, condition, createClick('words.review.start')),
  };
}

export const scenarios: Scenario[] = [
  { name: 'learn-guest', run: openLearn },
  { name: 'learn-member', account: 'member', run: openLearn },
  {
    name: 'learn-offline',
    prepare: ({ network }) => network.dropRequests('/'),
    run: openLearn,
  },
  {
    name: 'level-list',
    run: chainSteps(openLearn, (context) =>
      clickButton(context, context.t('words.levelTitle', { level: 'N4' })),
    ),
  },
  ...createListStateScenarios(topicList),
  createNextPageScenario(topicList, 'loading'),
  ...createListStateScenarios({
    name: 'my-words',
    path: /^\/me\/words$/,
    open: openMyWords,
    account: 'member',
  }),
  {
    name: 'my-words-no-match',
    account: 'member',
    run: chainSteps(openMyWords, (context) => fillInput(context, context.t('words.search'), 'qqq')),
  },
  {
    name: 'save-banned',
    account: 'banned',
    run: chainSteps(topicList.open, (context) =>
      clickButton(context, context.t('words.save', { word: '大使館' })),
    ),
  },
  { name: 'review-question', account: 'member', run: openReview },
  { name: 'review-answer', account: 'member', run: chainSteps(openReview, revealCard) },
  createReviewScenario('loading', ({ network }) => network.stallRequests(DUE_WORDS_PATH)),
  createReviewScenario('offline', ({ network }) => network.goOffline()),
  createReviewScenario(
    'empty',
    patchResponse(DUE_WORDS_PATH, () => ({
      items: [],
      nextDueAt: new Date(Date.now() + 86_400_000).toISOString(),
    })),
  ),
  {
    name: 'review-summary',
    account: 'secondMember',
    async prepare({ server }) {
      const session = server.sessions.secondMember;
      // An earlier variant has rated these words.
      await runSql(server, 'DELETE FROM saved_words WHERE user_id = $1', [session.user.id]);
      await saveWords(server, session, ['勉強会', '病院', '給料']);
    },
    async run(context) {
      await openReview(context);
      for (const rating of ['hard', 'easy', 'easy']) {
        await revealCard(context);
        await clickButton(context, context.t(`words.review.ratings.${rating}`));
      }
      await waitForText(context, context.t('words.review.difficultWords'));
    },
  },
];
