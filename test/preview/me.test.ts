import { createTranslator } from '../support/createTranslator';
import { defineJourneys } from '../support/preview/defineJourneys';

defineJourneys({
  scenarios: [
    {
      name: 'a member switches to Japanese, and the language and session survive a restart',
      account: 'member',
      async run({ page, t, server }) {
        await page.getByRole('tab', { name: t('common.tabs.Me') }).click();
        await page.getByRole('button', { name: t('me.language') }).click();
        await page.getByText('日本語').click();
        const japaneseTab = page.getByRole('tab', {
          name: createTranslator('ja')('common.tabs.Me'),
        });
        await japaneseTab.waitFor();

        await page.reload();

        await japaneseTab.click();
        await page.getByText(server.sessions.member.user.displayName).last().waitFor();
      },
    },
  ],
});
