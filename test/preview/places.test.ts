import { defineJourneys } from '../support/preview/defineJourneys';
import { clickButton, clickTab, fillInput, waitForText } from '../support/preview/pageActions';

defineJourneys({
  scenarios: [
    {
      name: 'a member finds a language centre nearby, reviews it, and sees the rating in the list',
      account: 'member',
      prepare: ({ setPosition }) => setPosition({ lat: 16.07, lng: 108.22 }),
      async run(context) {
        const { page, t } = context;
        await clickTab(context, 'Places');
        await waitForText(context, /500\sm/);
        await fillInput(context, t('places.search'), 'tieng nhat da nang');
        await clickButton(context, 'Tiếng Nhật Mai Vàng');
        await clickButton(context, t('places.writeReview'));
        await page.getByRole('radio', { name: t('places.starCount', { stars: 5 }) }).click();
        await fillInput(context, t('places.review.text'), 'Giáo viên rất tận tình.');
        await clickButton(context, t('places.review.send'));
        await waitForText(context, t('places.myReview'));
        await clickButton(context, t('common.back'));
        await waitForText(context, '5,0 (1 đánh giá)');
      },
    },
  ],
});
