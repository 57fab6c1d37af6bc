import { deserialize } from 'node:v8';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';
import { answerParent } from './answerParent';
import type { PackedSheet } from './writeWorkbook';

/** The Text format keeps `=1+1` and `007` as they are, also after an edit in Excel. */
const keepText = (value: Cell): Cell =>
  typeof value === 'string' ? { value, format: '@' } : value;

answerParent((sheets: PackedSheet[]) =>
  writeXlsxFile(
    sheets.map(({ name, columns, slices }) => ({
      sheet: name,
      columns: columns.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
      data: [
        columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' })),
        ...slices.flatMap((slice): Cell[][] => deserialize(slice)).map((row) => row.map(keepText)),
      ],
    })),
  ).toBuffer(),
);
