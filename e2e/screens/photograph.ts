import { findViolations } from '../support/pageChecks';
import { frames } from './frames';
import { findBrokenWords, findOverflow } from './overflow';
import type { Scene } from './scenes';
import type { Stage } from './stage';

interface Wanted {
  frameNames: string[];
  folder: string;
  axe: boolean;
}

/** Plays the scene once, and then resizes the page from frame to frame. */
export async function photograph(stage: Stage, scene: Scene, { frameNames, folder, axe }: Wanted) {
  const { page } = stage;
  const pictures: Record<string, Buffer> = {};
  const faults: string[] = [];
  const countSheets = () => page.getByRole('dialog').count();

  try {
    await stage.fitTo(frames[frameNames[0]]);
    await stage.play(scene);
    const sheets = await countSheets();
    for (const name of frameNames) {
      await stage.fitTo(frames[name]);
      await stage.settle();
      // A sheet closes with its button, where the wide layout has a button of its own.
      if ((await countSheets()) < sheets) await stage.play(scene);
      pictures[name] = await page.screenshot({ path: `${folder}-${name}/${scene.name}.png` });
      const found = [
        ...(await findOverflow(page)),
        ...(stage.state.chain === 'long' ? [] : await findBrokenWords(page)),
        ...(axe && frames[name].audited ? await findViolations(page) : []),
      ];
      faults.push(...[...new Set(found)].map((fault) => `${name}: ${fault}`));
    }
  } catch (error) {
    faults.push(String(error));
  }
  return { pictures, faults: [...faults, ...stage.takeErrors()] };
}
