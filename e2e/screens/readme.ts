import { readFile } from 'node:fs/promises';
import type { Browser } from '@playwright/test';
import sharp from 'sharp';
import { Temporal } from 'temporal-polyfill';
import { timezone } from '../../dev/demo/content/people';
import type { Cast } from './casts';
import { frames, type Frame } from './frames';
import { mount, type Picture } from './pictures';
import { scenes } from './scenes';
import { openStage } from './stage';
import { states } from './states';

const deviceScaleFactor = 1.5;

const wanted: [file: string, frame: Frame, scenes: string[]][] = [
  [
    'docs/screens.png',
    frames.phone,
    ['MySessions.week', 'Planning.coach', 'Session.swap', 'Channel.card', 'Bank.shared'],
  ],
  ['docs/board.png', frames.wide, ['Planning.admin']],
];

export async function saveReadmePictures(browser: Browser, url: string, cast: Cast) {
  const stage = await openStage(browser, {
    url,
    cast,
    state: states.full,
    language: 'en',
    deviceScaleFactor,
  });
  // An afternoon, when today's classes are still to come.
  const afternoon = Temporal.Now.zonedDateTimeISO(timezone).withPlainTime('15:00');
  await stage.page.clock.setSystemTime(afternoon.epochMilliseconds);

  for (const [file, frame, names] of wanted) {
    await stage.fitTo(frame);
    const pictures: Picture[] = [];
    for (const name of names) {
      await stage.play(scenes.find((scene) => scene.name === name)!);
      pictures.push({ png: await stage.page.screenshot() });
    }
    await mount(browser, file, pictures, {
      columns: names.length,
      width: frame.width,
      deviceScaleFactor,
    });
    await sharp(await readFile(file))
      .png({ palette: true, dither: 0, effort: 4 })
      .toFile(file);
    console.log(`Saved ${file}`);
  }
  await stage.close();
}
