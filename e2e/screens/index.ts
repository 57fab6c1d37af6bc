// `npm run screens`: photographs the built product, and checks each picture.
import { languages } from '@inhopp/contract/choices';
import { chromium } from '@playwright/test';
import { Option, program } from 'commander';
import { findHeadlessShell } from '../../dev/chromium';
import { startTestServer } from '../support/server';
import { demoCast } from './casts';
import { frames } from './frames';
import { saveReadmePictures } from './readme';
import { routesWithoutScene, scenes } from './scenes';
import { states } from './states';
import { FOLDER, tour, type Selection } from './tour';

const someOf = (flag: string, all: readonly string[]) =>
  new Option(`${flag} <names...>`).choices(all).default(all, 'all');

program
  .name('npm run screens --')
  .argument('[pattern]', 'the scenes to show, such as "Session.swap|Planning"')
  .addOption(someOf('--states', Object.keys(states)))
  .addOption(someOf('--languages', languages))
  .addOption(someOf('--frames', Object.keys(frames)))
  .option('--workers <count>', 'pages that work at once', Number, 2)
  .option('--no-axe', 'skip the accessibility checks, for a quick look')
  .option('--readme', 'make only docs/screens.png and docs/board.png')
  .parse();

const pattern = new RegExp(program.args[0] ?? '', 'i');
const selection = {
  ...program.opts<Selection>(),
  scenes: scenes.filter(({ name }) => pattern.test(name)),
};
if (routesWithoutScene.length > 0)
  program.error(`Add a scene for ${routesWithoutScene.join(', ')} to e2e/screens/scenes.ts`);
if (selection.scenes.length === 0)
  program.error(`No scene matches. They are ${scenes.map(({ name }) => name).join(', ')}`);
if (!(selection.workers >= 1)) program.error('--workers takes a number, 1 or more');

const browser = await chromium.launch({ executablePath: findHeadlessShell() });
const server = await startTestServer();
try {
  if (program.opts().readme) {
    await saveReadmePictures(browser, server.url, await demoCast(server));
  } else {
    const faults = await tour(browser, server, selection);
    console.log(`Faults: ${faults}. The contact sheets are in ${FOLDER}/sheets`);
    if (faults > 0) process.exitCode = 1;
  }
} finally {
  await browser.close();
  await server.stop();
}
