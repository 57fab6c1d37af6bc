import { rm } from 'node:fs/promises';
import type { Language } from '@inhopp/contract/choices';
import type { Browser } from '@playwright/test';
import type { TestServer } from '../support/server';
import { demoCast, emptyCast, lengthenNames, removeNewcomers } from './casts';
import { frames } from './frames';
import { photograph } from './photograph';
import { saveContactSheets } from './pictures';
import type { Scene } from './scenes';
import { openStage, type Production } from './stage';
import { states } from './states';

export const FOLDER = '.cache/screens';

export interface Selection {
  scenes: Scene[];
  states: string[];
  languages: Language[];
  frames: string[];
  workers: number;
  axe: boolean;
}

/** One state in one language. Returns how many faults it printed. */
async function shoot(browser: Browser, name: string, production: Production, selection: Selection) {
  const scenes = selection.scenes.filter(production.state.shows);
  const results: Awaited<ReturnType<typeof photograph>>[] = [];
  const queue = scenes.entries();
  const wanted = {
    frameNames: selection.frames,
    folder: `${FOLDER}/${name}`,
    // Axe is slow, and finds the same in every language.
    axe: selection.axe && production.language === selection.languages.at(-1),
  };

  async function work() {
    const stage = await openStage(browser, production);
    for (const [index, scene] of queue) {
      results[index] = await photograph(stage, scene, wanted);
      for (const fault of results[index].faults) console.error(`✗ ${name} ${scene.name} ${fault}`);
    }
    await stage.close();
  }

  console.log(`${name}: ${scenes.length} scenes`);
  await Promise.all(Array.from({ length: selection.workers }, work));
  for (const frame of selection.frames) {
    const pictures = results
      .map((result, index) => ({ png: result.pictures[frame], caption: scenes[index].name }))
      .filter(({ png }) => png);
    await saveContactSheets(browser, `${FOLDER}/sheets/${name}-${frame}`, pictures, frames[frame]);
  }
  return results.flatMap(({ faults }) => faults).length;
}

/** Returns the number of faults. */
export async function tour(browser: Browser, server: TestServer, selection: Selection) {
  await rm(FOLDER, { recursive: true, force: true });
  const demo = await demoCast(server);
  let faults = 0;
  for (const [name, state] of Object.entries(states)) {
    if (!selection.states.includes(name)) continue;
    if (state.chain === 'long') await lengthenNames(server);
    const cast = state.chain === 'empty' ? await emptyCast(server) : demo;
    for (const language of selection.languages) {
      faults += await shoot(
        browser,
        `${name}-${language}`,
        { url: server.url, cast, state, language },
        selection,
      );
      await removeNewcomers(server);
    }
  }
  return faults;
}
