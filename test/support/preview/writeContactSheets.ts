import type { Browser } from 'playwright-core';

const SCREENS_PER_SHEET = 5;

const SHEET_STYLE = `
  main { display: flex; width: max-content; gap: 16px; padding: 16px; background: #8b9099 }
  figure { margin: 0; color: #000; font: 14px/24px sans-serif }
  img { display: block; zoom: 0.5; border-radius: 40px }`;

export interface Screenshot {
  name: string;
  image: Buffer;
}

function toFigure({ name, image }: Screenshot): string {
  const source = `data:image/png;base64,${image.toString('base64')}`;
  return `<figure><figcaption>${name}</figcaption><img src="${source}"></figure>`;
}

/** Writes the screenshots side by side to `<pathPrefix>-1.png`, `<pathPrefix>-2.png` and so on. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  pathPrefix: string,
): Promise<void> {
  const page = await browser.newPage();
  for (let index = 0; index < screenshots.length; index += SCREENS_PER_SHEET) {
    const figures = screenshots.slice(index, index + SCREENS_PER_SHEET).map(toFigure);
    await page.setContent(
      `<meta charset="utf-8"><style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`,
    );
    const sheetNumber = index / SCREENS_PER_SHEET + 1;
    await page.locator('main').screenshot({ path: `${pathPrefix}-${sheetNumber}.png` });
  }
  await page.close();
}
