import { boundedReader } from './bounded';
import { readSheets } from './sheets';

/** A CSV or xlsx file, or pasted text, as sheets of cells. */
export const readSpreadsheet = boundedReader(import.meta.url, 'sheetsProcess', readSheets);
