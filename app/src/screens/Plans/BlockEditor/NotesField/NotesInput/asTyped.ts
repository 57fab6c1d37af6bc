import { tablePattern, tableReplacements } from '@inhopp/contract/flattenTables';

// Text stays as it is typed or pasted, and only the toolbar formats. Left to itself, the editor
// reads `3 * 10` and `- 5 kg` as Markdown, and makes a link of `vila.se`.

/** Without `target` and `rel`, which the server drops and which would count towards the limit. */
export const linkOptions = {
  autolink: false,
  linkOnPaste: false,
  openOnClick: false,
  defaultProtocol: 'https',
  HTMLAttributes: { target: null, rel: null },
};

// ProseMirror drops the empty lines of pasted text, but keeps those that hold a space.
const beforeEmptyLine = /\n(?=\r?\n)/g;
export const keepEmptyLines = (text: string): string => text.replace(beforeEmptyLine, '\n ');

/** tentap passes no options to its editor, so on a phone each format gives up its own rules. */
export const withoutRules = { addInputRules: null, addPasteRules: null };

/** The editor keeps tabs and runs of spaces only in content that is styled to keep them. */
export const withSpacesKept = (html: string): string =>
  html && `<div style="white-space: pre-wrap">${html}</div>`;

/** Gives the editor in a phone's web view the same handling of a paste as the browser's has. */
export const pasteScript = `
  addEventListener('paste', () => document.querySelector('.ProseMirror').editor.view.setProps({
    transformPastedText: (text) => text.replace(${beforeEmptyLine}, '\\n '),
    transformPastedHTML: (html) => html.replace(${tablePattern}, (table) => table${tableReplacements
      .map(([pattern, by]) => `.replace(${pattern}, ${JSON.stringify(by)})`)
      .join('')}),
  }), true);`;
