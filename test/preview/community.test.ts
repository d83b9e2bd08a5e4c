import { defineJourneys } from '../support/preview/defineJourneys';
import { clickButton, clickTab, fillInput, waitForText } from '../support/preview/pageActions';
import { readSignInCode } from '../support/server/accounts';

defineJourneys({
  scenarios: [
    {
      name: 'Forum: a member publishes a thread with a photo and replies to it',
      account: 'member',
      async run(context) {
        const { page, t } = context;
        await clickTab(context, 'Forum');
        await clickButton(context, t('forum.newThread'));
        await fillInput(context, t('forum.fields.title'), 'Gửi đồ về Việt Nam thế nào?');
        await clickButton(context, t('images.add'));
        const upload = page.waitForResponse((response) => response.status() === 201);
        await context.pickImages(() => clickButton(context, t('images.library')));
        await upload;
        await page.getByRole('progressbar').waitFor({ state: 'detached' });
        await clickButton(context, t('forum.publish'));
        await fillInput(context, t('forum.replyPlaceholder'), 'Mình đã tìm ra cách.');
        await clickButton(context, t('forum.sendReply'));
        await waitForText(context, t('forum.replyCount', { total: 1 }));
      },
    },
    {
      name: 'Me: a guest signs up and lands on My posts',
      async run(context) {
        const { server, t } = context;
        await clickTab(context, 'Me');
        await clickButton(context, t('me.rows.MyPosts'));
        await fillInput(context, t('account.signIn.email'), 'journey@example.com');
        await clickButton(context, t('account.signIn.sendCode'));
        const code = await readSignInCode(server, 'journey@example.com');
        await fillInput(context, t('account.signIn.code'), code);
        await fillInput(context, t('account.profile.displayName'), 'Hải Yến');
        await clickButton(context, t('account.signIn.finish'));
        await waitForText(context, t('library.noPosts'));
      },
    },
  ],
});
