import type { Browser } from '@playwright/test';
import type { Frame } from './frames';

export interface Picture {
  png: Buffer;
  caption?: string;
}

interface Layout {
  columns: number;
  /** Of each picture. */
  width: number;
  deviceScaleFactor?: number;
}

/** Saves the pictures side by side as one. */
export async function mount(
  browser: Browser,
  file: string,
  pictures: Picture[],
  { columns, width, deviceScaleFactor }: Layout,
) {
  const figures = pictures.map(
    ({ png, caption = '' }) =>
      `<div>${caption}<img src="data:image/png;base64,${png.toString('base64')}"></div>`,
  );
  const page = await browser.newPage({ deviceScaleFactor });
  await page.setContent(`
    <style>
      main { display: inline-grid; grid-template-columns: repeat(${Math.min(columns, pictures.length)}, ${width}px); }
      main { gap: 16px; padding: 16px; background: #dde2ec; font: bold 14px/22px sans-serif; }
      img { display: block; width: 100%; border-radius: 16px; }
    </style>
    <main>${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: file });
  await page.close();
}

/** Ten phones or four wide screens to a sheet. */
export async function saveContactSheets(
  browser: Browser,
  stem: string,
  pictures: Picture[],
  frame: Frame,
) {
  const layout =
    frame.width > frame.height ? { columns: 2, width: 960 } : { columns: 5, width: frame.width };
  const perSheet = layout.columns * 2;
  for (let first = 0; first < pictures.length; first += perSheet) {
    await mount(
      browser,
      `${stem}-${first / perSheet + 1}.png`,
      pictures.slice(first, first + perSheet),
      layout,
    );
  }
}
