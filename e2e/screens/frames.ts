export interface Frame {
  width: number;
  height: number;
  textScale?: number;
  hasMouse?: boolean;
  /** Whether axe runs. Once for each layout is enough. */
  audited?: boolean;
}

export const frames: Record<string, Frame> = {
  phone: { width: 390, height: 844, audited: true },
  small: { width: 320, height: 640 },
  // At this width the app picks the same layouts as a phone with large text does.
  'large-text': { width: 320, height: 844, textScale: 1.3 },
  wide: { width: 1440, height: 844, hasMouse: true, audited: true },
};

/** A browser has no setting like a phone's text size, so the style sheets are scaled instead. */
export function scaleText(scale: number) {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const size of ['fontSize', 'lineHeight'] as const) {
      if (style[size].endsWith('px')) style[size] = `calc(${style[size]} * var(--text-scale))`;
    }
  }
  document.documentElement.style.setProperty('--text-scale', String(scale));
  // As the tab bar's maxFontSizeMultiplier does.
  const tabBar = document.querySelector<HTMLElement>('[role=tablist]');
  tabBar?.style.setProperty('--text-scale', String(Math.min(scale, 1.15)));
}
