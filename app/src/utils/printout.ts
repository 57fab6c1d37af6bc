import { escape } from 'es-toolkit/string/escape';

/** Made only by `html`, so all text in it is escaped. */
export interface Html {
  markup: string;
}

type Part = Html | string | number | false | null | undefined | Part[];

function markupOf(part: Part): string {
  if (Array.isArray(part)) return part.map(markupOf).join('');
  if (part === false || part === null || part === undefined) return '';
  return typeof part === 'object' ? part.markup : escape(String(part));
}

/** A template whose values stay text, except those that are made by `html` themselves. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: strings.map((literal, index) => literal + markupOf(parts[index])).join(''),
});

export interface Printout {
  /** Also the name of a saved PDF. */
  title: string;
  language: string;
  /** The app's own rules. It must hold no user's text. */
  css: string;
  body: Html;
  landscape?: boolean;
}

export const pageMarginPoints = 34;

export function toDocument({ title, language, css, body, landscape }: Printout): string {
  const style = `<style>
    @page { size: A4 ${landscape ? 'landscape' : 'portrait'}; margin: ${pageMarginPoints}pt }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
    body { margin: 0; font: 10pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere }
    ${css}
  </style>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${{ markup: style }}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
