import type { Page } from '@playwright/test';

/** Whatever sticks out of its parent's sides, unless it is placed, spins or scrolls there. */
export function findOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.body.querySelectorAll('*')].flatMap((element) => {
      if (!(element instanceof HTMLElement) || !element.checkVisibility({ opacityProperty: true }))
        return [];
      const parent = element.parentElement!;
      const [own, around] = [getComputedStyle(element), getComputedStyle(parent)];
      const isPlaced = ['absolute', 'fixed'].includes(own.position) || own.animationName !== 'none';
      const isHeld =
        ['auto', 'scroll'].includes(around.overflowX) || around.textOverflow === 'ellipsis';
      if (isPlaced || isHeld || around.display === 'contents') return [];

      const [box, room] = [element.getBoundingClientRect(), parent.getBoundingClientRect()];
      const excess = Math.max(
        room.left - box.left + Math.min(0, parseFloat(own.marginLeft)),
        box.right - room.right + Math.min(0, parseFloat(own.marginRight)),
      );
      const name = element.innerText || element.ariaLabel || element.outerHTML;
      return box.width > 0 && excess > 1
        ? [`${JSON.stringify(name.slice(0, 60))} overflows by ${Math.round(excess)} px`]
        : [];
    }),
  );
}

/** Words that a box is too narrow for, so that they end on the next line. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = new Range();
    for (let text; (text = texts.nextNode());) {
      // An email or web address may break anywhere.
      if (/\w@|:\/\//.test(text.textContent!)) continue;
      for (const { 0: word, index } of text.textContent!.matchAll(/\p{L}+/gu)) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const followsSoftHyphen = text.textContent![index - 1] === '\u00ad';
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lines.size > 1 && !followsSoftHyphen) broken.push(`"${word}" is broken in two`);
      }
    }
    return broken;
  });
}
