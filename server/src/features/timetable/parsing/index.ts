import { boundedReader } from '../../../platform/spreadsheet/bounded';
import { readTimetable } from './timetable';

export const parseTimetable = boundedReader(import.meta.url, 'readerProcess', readTimetable);
