import { isWebLink } from '@inhopp/contract/webLink';
import { Parser } from 'htmlparser2';

interface Marks {
  bold?: boolean;
  italic?: boolean;
  link?: string;
}

export interface Run extends Marks {
  text: string;
}

export interface Paragraph {
  /** How many lists it lies within. */
  depth: number;
  /** The bullet or number of the list item that it begins. */
  marker?: string;
  afterBlankLine: boolean;
  runs: Run[];
}

const blockTags = new Set(['p', 'ul', 'ol', 'li']);

function marksOf(tag: string, href = ''): Marks {
  if (tag === 'strong' || tag === 'b') return { bold: true };
  if (tag === 'em' || tag === 'i') return { italic: true };
  return tag === 'a' && isWebLink(href) ? { link: href } : {};
}

/** A block's notes as plain data. They are drawn from this as text, so nothing in them can run. */
export function readNotes(html: string): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  const marks: Marks[] = [];
  const lists: { next?: number }[] = [];
  let marker: string | undefined;
  let afterBlankLine = false;
  let current: Paragraph | undefined;

  function write(text: string): void {
    if (!current && !text.trim()) return;
    if (!current)
      paragraphs.push((current = { depth: lists.length, marker, afterBlankLine, runs: [] }));
    marker = undefined;
    afterBlankLine = false;
    current.runs.push({ ...marks.at(-1), text });
  }

  new Parser({
    onopentag(tag, { href, start }) {
      const list = lists.at(-1);
      marks.push({ ...marks.at(-1), ...marksOf(tag, href) });
      if (blockTags.has(tag)) current = undefined;
      if (tag === 'ul') lists.push({});
      if (tag === 'ol') lists.push({ next: Number(start) || 1 });
      if (tag === 'li') marker = list?.next === undefined ? '•' : `${list.next++}.`;
      if (tag === 'br') write('\n');
    },
    ontext: write,
    onclosetag(tag) {
      marks.pop();
      if (tag === 'p' && !current) afterBlankLine = paragraphs.length > 0;
      if (blockTags.has(tag)) current = undefined;
      if (tag === 'ul' || tag === 'ol') lists.pop();
    },
  }).end(html);
  return paragraphs;
}

const previewLength = 160;

/** The start of the notes, on one line. */
export function previewNotes(html: string): string {
  const lines = readNotes(html).map(({ runs }) => runs.map(({ text }) => text).join(''));
  return lines.join(' · ').replace(/\s+/g, ' ').slice(0, previewLength);
}

/** A typed or pasted address as a link, or nothing if it cannot be one. */
export function linkFrom(typed: string): string | undefined {
  const address = typed.trim();
  if (/\s/.test(address)) return undefined;
  if (isWebLink(address)) return address;
  return /^[^:/@]+\.[^:/@.]+(\/|$)/.test(address) ? `https://${address}` : undefined;
}
