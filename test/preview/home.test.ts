import assert from 'node:assert/strict';
import { defineJourneys } from '../support/preview/defineJourneys';
import { clickButton, fillInput, waitForText } from '../support/preview/pageActions';

defineJourneys({
  scenarios: [
    {
      name: 'a guest chooses a city, converts yen, scrubs the chart, and finds Home intact offline',
      async run(context) {
        const { page, t, network } = context;
        await clickButton(context, t('weather.chooseCity'));
        await clickButton(context, 'Nagoya');
        await waitForText(context, /khả năng mưa/);

        await clickButton(context, t('rates.strip.JPY'));
        await fillInput(context, t('rates.converter.yen.field'), '200.000');
        await waitForText(context, '33.684.000');

        await clickButton(context, t('rates.names.JPY'));
        const chart = page.getByRole('slider');
        await chart.hover();
        const box = await chart.boundingBox();
        assert(box);
        await page.mouse.down();
        // The samples have no quotes from 11 to 13 days ago.
        await page.mouse.move(box.x + (box.width * 17) / 29, box.y + box.height / 2, { steps: 8 });
        await waitForText(context, t('rates.chart.noQuote'));
        await page.mouse.up();

        await network.dropRequests('/');
        await page.reload();
        await waitForText(context, '168,42');
        await waitForText(context, /khả năng mưa/);
      },
    },
  ],
});
