import { limits } from '@inhopp/contract/limits';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { Problem } from '../../../platform/problem';
import { cleanCell, tooManySessions, type Line, type Sheet } from './cells';
import { isHeading } from './headers';
import { isMoment } from './moments';

const separators = [';', '\t', ',', '|'];
const detectEncodings = ['utf-8', 'utf-16', 'windows-1252'];
const sampleLength = 20_000;
// Leaves room for headings and notes between the sessions.
const maxLines = limits.sessionsPerSave * 2;

/** The one that yields most headings, days and times. Counting cells is misled by a title. */
function separatorOf(text: string): string | undefined {
  const scores = separators.map(
    (delimiter) =>
      Papa.parse<string[]>(text.slice(0, sampleLength), { delimiter })
        .data.flatMap((cells) => (cells.length > 1 ? cells.map(cleanCell) : []))
        .filter((cell) => isHeading(cell) || isMoment(cell)).length,
  );
  return separators[scores.indexOf(Math.max(...scores))];
}

export function readCsv(file: Buffer): Sheet {
  const { encoding } = detect(file, { detectEncodings });
  const text = iconv.decode(file, encoding ?? 'utf8').replace(/\r+\n|\r/g, '\n');
  const lines: Line[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    step({ data, errors }) {
      line++;
      if (errors.length > 0) throw new Problem('stray_quote', { line });
      const cells = data.slice(0, limits.timetableColumns).map(cleanCell);
      if (cells.some(Boolean)) lines.push({ line, cells });
      if (lines.length > maxLines) throw tooManySessions();
    },
  });
  return { name: '', lines };
}
