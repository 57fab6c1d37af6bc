import type { Page } from '@playwright/test';

/** Whatever sticks out of its parent's sides, unless it is placed there or scrolls there. */
export function findOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.body.querySelectorAll('*')].flatMap((element) => {
      if (!(element instanceof HTMLElement) || !element.checkVisibility({ opacityProperty: true }))
        return [];
      const parent = element.parentElement!;
      const [own, around] = [getComputedStyle(element), getComputedStyle(parent)];
      const isPlaced = ['absolute', 'fixed'].includes(own.position);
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
