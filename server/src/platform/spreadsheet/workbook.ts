import { limits } from '@inhopp/contract/limits';
import { Unzip, UnzipInflate } from 'fflate';
import { Problem } from '../problem';

/** The XML files of an xlsx archive, by path. */
export type Parts = Record<string, Buffer>;

export interface Merge {
  column: number;
  lastColumn: number;
  firstLine: number;
  lastLine: number;
}

interface Layout {
  hidden: boolean;
  merges: Merge[];
}

// Deflate packs about a thousand to one at best, so a step unpacks to a few megabytes at most.
const stepBytes = 4096;
const maxParts = 2000;

export const isWorkbook = (file: Buffer): boolean => file.toString('hex', 0, 4) === '504b0304';

/** Counts what really comes out, as the sizes that an archive states can be false. */
export function unpack(file: Buffer): Parts {
  const parts: Parts = {};
  let bytes = 0;
  let entries = 0;
  const archive = new Unzip((entry) => {
    entries++;
    if (!/\.xml(\.rels)?$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      bytes += chunk.length;
      chunks.push(chunk);
      if (isLast) parts[entry.name] = Buffer.concat(chunks);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < file.length; at += stepBytes) {
    archive.push(file.subarray(at, at + stepBytes), at + stepBytes >= file.length);
    if (bytes > limits.timetableUnpackedBytes || entries > maxParts) {
      throw new Problem('too_much_to_read');
    }
  }
  return parts;
}

const tagsIn = (part: Buffer | undefined, name: string): string[] =>
  part?.toString().match(new RegExp(`<(\\w{1,9}:)?${name}\\s[^<]*`, 'g')) ?? [];

const attribute = (tag: string, name: string): string =>
  new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';

const columnOf = (letters: string): number =>
  [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;

function mergesIn(sheet: Buffer | undefined): Merge[] {
  return tagsIn(sheet, 'mergeCell').flatMap((tag) => {
    const [, left, top, right, bottom] = /([A-Z]{1,3})(\d{1,7}):([A-Z]{1,3})(\d+)/.exec(tag) ?? [];
    if (!left || !right) return [];
    const [column, lastColumn] = [columnOf(left), columnOf(right)];
    return { column, lastColumn, firstLine: Number(top), lastLine: Number(bottom) };
  });
}

/** What the cell reader leaves out, for each sheet in the workbook's order. */
export function layoutsOf(parts: Parts): Layout[] {
  const links = tagsIn(parts['xl/_rels/workbook.xml.rels'], 'Relationship');
  const sheets = tagsIn(parts['xl/workbook.xml'], 'sheet');
  if (sheets.length > limits.timetableSheets || links.length > maxParts) {
    throw new Problem('too_much_to_read');
  }
  const targets = new Map(links.map((link) => [attribute(link, 'Id'), attribute(link, 'Target')]));
  return sheets.map((sheet) => {
    const path = targets.get(attribute(sheet, 'id'))?.replace(/^(\/?xl\/)?/, 'xl/');
    return {
      hidden: /hidden/i.test(attribute(sheet, 'state')),
      merges: mergesIn(parts[path ?? '']),
    };
  });
}
