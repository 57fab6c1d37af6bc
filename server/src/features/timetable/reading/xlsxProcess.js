// A process of its own, since the reader blocks, and one stray cell far out makes it fill memory.
import process from 'node:process';
import readXlsxFile from 'read-excel-file/node';

process.once('message', async ({ workbook, mostColumns, mostLines }) => {
  const sheets = await readXlsxFile(workbook);
  const filled = sheets.map(({ sheet, data }) => ({
    name: sheet,
    lines: data
      .flatMap((cells, index) =>
        cells.some((cell) => cell !== null)
          ? { line: index + 1, cells: cells.slice(0, mostColumns) }
          : [],
      )
      .slice(0, mostLines + 1),
  }));
  process.send(filled, () => process.disconnect());
});
