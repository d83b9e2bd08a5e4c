import { defineJourneys } from '../support/preview/defineJourneys';
import { clickButton, clickTab, fillInput, waitForText } from '../support/preview/pageActions';

defineJourneys({
  needsDictionary: true,
  scenarios: [
    {
      name: 'a member looks a word up, saves it, reviews it and reads it offline',
      account: 'moderator',
      async run(context) {
        const { t, network } = context;
        const word = '勉強';
        await clickTab(context, 'Learn');
        await clickButton(context, t('home.search'));
        await fillInput(context, t('dictionary.searchLabel'), 'benkyou');
        await clickButton(context, t('dictionary.openDetails', { word }));
        await clickButton(context, t('words.saveToMyWords'));
        await clickButton(context, t('common.back'));

        await clickButton(context, t('words.title'));
        await clickButton(context, t('words.review.startWithCount', { total: 1 }));
        await clickButton(context, t('words.review.showAnswer'));
        await clickButton(context, t('words.review.ratings.easy'));
        await waitForText(context, t('words.review.finished', { total: 1 }));
        await clickButton(context, t('words.review.done'));

        await network.goOffline();
        await clickButton(context, t('dictionary.openDetails', { word }));
        await waitForText(context, 'benkyō');
      },
    },
  ],
});
