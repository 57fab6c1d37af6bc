import { colors, hues } from '@/theme';
import { dotted } from './dotted';
import { html, type Html, pageMarginPoints, type Printout } from './printout';

export interface ChartEntry {
  when: string;
  title: string;
  detail: string;
  warning?: string;
  struck?: boolean;
  hue: { fill: string; tint: string };
}

/** A cell a day, each with its entries. */
type ChartRow = ChartEntry[][];

interface Chart {
  title: string;
  subtitle: string;
  heads: { title: string; note?: string }[];
  rows: ChartRow[];
}

/** In points, what both A4 and Letter have room for. Other lengths are in ems. */
const page = { width: 792 - 2 * pageMarginPoints, height: 595 - 2 * pageMarginPoints };
const fontSizes = { largest: 11, comfortable: 6, step: 0.98 };
const lineHeight = 1.15;
const headingSize = 1.8;
const aroundEntry = { width: 1, height: 0.45 };
const aroundRow = 0.3;
const aroundHeads = 1.5;

const sum = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0);

/** A little more than Arial's bold letters need. */
function letterWidth(letter: string): number {
  if (/[ijlftrI:.,·-]/.test(letter)) return 0.35;
  if (/[mwMW]|[^\p{Script=Latin}\d–]/u.test(letter)) return 1;
  return letter === letter.toLowerCase() ? 0.59 : 0.75;
}

const wordWidths = (text: string): number[] =>
  text.split(' ').map((word) => sum([...word].map(letterWidth)));

function heightOf(text: string | undefined, width: number): number {
  if (!text) return 0;
  const space = 0.3;
  let lines = 0;
  let used = width;
  for (const word of wordWidths(text)) {
    const fits = used + space + word <= width;
    if (!fits) lines += Math.ceil(word / width);
    used = fits ? used + space + word : word % width;
  }
  return lines * lineHeight;
}

function chartHeight({ title, subtitle, heads, rows }: Chart, fontSize: number): number {
  const whole = page.width / fontSize;
  const width = whole / heads.length - aroundEntry.width;
  const ofEntry = (entry: ChartEntry): number =>
    heightOf(`${entry.when} ${entry.title}`, width) +
    heightOf(dotted(entry.warning, entry.detail), width) +
    aroundEntry.height;

  return (
    fontSize *
    sum([
      headingSize * heightOf(`${title} ${subtitle}`, whole / headingSize),
      Math.max(...heads.map((head) => heightOf(head.title, width) + heightOf(head.note, width))),
      aroundHeads,
      ...rows.map((row) => Math.max(...row.map((cell) => sum(cell.map(ofEntry)))) + aroundRow),
    ])
  );
}

/** A printed page runs no script, so its height is worked out and not measured. */
function largestFontSize(chart: Chart): number {
  let size = fontSizes.largest;
  while (chartHeight(chart, size) > page.height) size *= fontSizes.step;
  return size;
}

/** Rows that line up leave gaps. They are given up where that makes small print clearly larger. */
function fitted(chart: Chart): { rows: ChartRow[]; size: number } {
  const size = largestFontSize(chart);
  if (size >= fontSizes.comfortable) return { rows: chart.rows, size };
  const rows = [chart.heads.map((_, day) => chart.rows.flatMap((row) => row[day] ?? []))];
  const packedSize = largestFontSize({ ...chart, rows });
  return packedSize > size * 1.1 ? { rows, size: packedSize } : { rows: chart.rows, size };
}

const drawEntry = ({ when, title, detail, warning, struck, hue }: ChartEntry): Html =>
  html`<p style="border-color: ${hue.fill}; background: ${hue.tint}">
    <span class="${struck && 'struck'}">${when} <b>${title}</b></span>
    <span>${warning && html`<strong>${warning}</strong>${detail && ' · '}`}${detail}</span>
  </p>`;

/** A week as a table, in the largest print that keeps it on one page. */
export function wallChart(chart: Chart): Pick<Printout, 'css' | 'body' | 'landscape'> {
  const { rows, size } = fitted(chart);
  const css = `
    body { font: ${size.toFixed(2)}pt/${lineHeight} Arial, Helvetica, sans-serif; color: ${colors.text} }
    h1 { margin: 0 0 0.3em; font-size: ${headingSize}em }
    small { margin-left: 0.5em; font-size: 0.7em; font-weight: normal }
    table { width: 100%; table-layout: fixed; border-spacing: 0 }
    th { padding: 0.3em; text-align: left; vertical-align: top }
    td { padding: 0.15em 0.25em 0 0; vertical-align: top; border-top: 0.1em solid ${colors.borderStrong} }
    p { margin: 0 0 0.15em; padding: 0.12em 0.1em 0.12em 0.3em; border-left: 0.25em solid }
    span { display: block }
    strong, th span { color: ${hues.red.edge} }
    .struck { text-decoration: line-through }`;
  const heads = chart.heads.map(({ title, note }) => html`<th>${title}<span>${note}</span></th>`);
  const cellsOf = (row: ChartRow): Html[] =>
    row.map((cell) => html`<td>${cell.map(drawEntry)}</td>`);
  const body = html`<h1>${chart.title} <small>${chart.subtitle}</small></h1>
    <table>
      ${[heads, ...rows.map(cellsOf)].map(
        (cells) =>
          html`<tr>
            ${cells}
          </tr>`,
      )}
    </table>`;
  return { css, body, landscape: true };
}
