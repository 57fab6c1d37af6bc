export const tablePattern = /<table\b.*?<\/table>/gis;

/** In order. They are data, because the phone's editor runs them in a web view. */
export const tableReplacements: [RegExp, string][] = [
  [/<\/?(?:p|div|h\d)\b[^>]*>|\s+/gi, ' '],
  // An em space, which HTML does not collapse.
  [/ *<\/t[dh]> *<t[dh]\b[^>]*> */gi, '\u2003'],
  [/<(\/?)(?:tr|caption)\b[^>]*>/gi, '<$1p>'],
  [/ *<\/?(?:table|thead|tbody|tfoot|colgroup|col|td|th)\b[^>]*> */gi, ''],
];

/** Notes have no tables, so each row becomes a paragraph with a gap between its cells. */
export const flattenTables = (html: string): string =>
  html.replace(tablePattern, (table) =>
    tableReplacements.reduce((text, [pattern, by]) => text.replace(pattern, by), table),
  );
