import { countBy, maxBy } from 'es-toolkit';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { Problem } from '../problem';
import { toLine, type Line, type Sheet } from './lines';

const separators = ['\t', ';', ',', '|'];
const detectEncodings = ['utf-8', 'utf-16', 'windows-1252'];
const sampleLength = 20_000;

/** Many lines of one width make a table. One long line, such as a title with commas, does not. */
function tableScore(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n' });
  const widths = Object.entries(countBy(data, (cells) => cells.length));
  return Math.max(0, ...widths.map(([width, lines]) => (Number(width) - 1) * lines ** 2));
}

export function decodeText(file: Buffer): string {
  const { encoding } = detect(file, { detectEncodings });
  return iconv.decode(file, encoding ?? 'utf8').replace(/\r+\n|\r/g, '\n');
}

export function readCsv(file: Buffer, maxLines: number, separator?: string): Sheet {
  const text = decodeText(file);
  const lines: Line[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter:
      separator ?? maxBy(separators, (each) => tableScore(text.slice(0, sampleLength), each)),
    newline: '\n',
    step({ data, errors }) {
      line++;
      if (errors.length > 0) throw new Problem('stray_quote', { line });
      const read = toLine(line, data);
      if (read) lines.push(read);
      if (lines.length > maxLines) throw new Problem('too_many_rows', { limit: maxLines });
    },
  });
  return { name: '', lines };
}
