import { countBy, maxBy } from 'es-toolkit';
import addressparser from 'nodemailer/lib/addressparser';
import { toLine, type Sheet } from '../../../platform/spreadsheet/lines';
import { hasEmail } from './cells';

const sampleLength = 5_000;

const piecesOf = (line: string): string[] => line.split(/[,;]/).filter((piece) => piece.trim());
const lastPiece = (line: string): string => piecesOf(line).at(-1)?.trim() ?? '';
const isBareAddress = (piece: string): boolean => hasEmail(piece) && !piece.trim().includes(' ');

/** What a mail's To field holds: `Anna Berg <anna@example.com>; "Ek, Bo" <bo@example.com>`. */
export function isAddressList(text: string): boolean {
  const lines = text.split('\n').filter((line) => line.trim());
  const endsInAddress = (line: string): boolean => /@[^\s@"]+$/.test(lastPiece(line));
  if (text.includes('\t') || !lines.every(endsInAddress)) return false;
  return /[^\s,;] ?<[^<>\s@]+@/.test(text) || lines.flatMap(piecesOf).every(isBareAddress);
}

export function readAddressList(text: string): Sheet {
  const lines = text.split('\n').flatMap((line, index) =>
    line
      .split(';')
      .flatMap((piece) => addressparser(piece, { flatten: true }))
      .flatMap(
        ({ name, address }) => toLine(index + 1, [name.replace(/^'(.*)'$/, '$1'), address]) ?? [],
      ),
  );
  return { name: '', lines: [{ line: 0, cells: ['Name', 'Email'] }, ...lines] };
}

/** The one that stands beside the emails. Counting cells is misled by commas between concepts. */
export function separatorOf(text: string): string | undefined {
  const borders = text
    .slice(0, sampleLength)
    .matchAll(/([\t;,|]|^)[^\t;,|\n@]*@[^\t;,|\n]*(?=(.?))/gm);
  const counts = countBy(
    [...borders].flatMap(([, ...sides]) => sides),
    (side) => side,
  );
  return maxBy(
    ['\t', ';', ',', '|'].filter((each) => counts[each]),
    (each) => counts[each] ?? 0,
  );
}
