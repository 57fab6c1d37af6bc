/** "Södermalm · Studio 1", leaving out the parts that are missing. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Keeps a short phrase, such as "2 Mar", on one line. */
export const noWrap = (text: string): string => text.replaceAll(' ', '\u00a0');
