/** "Södermalm · Studio 1", leaving out the parts that are missing. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
