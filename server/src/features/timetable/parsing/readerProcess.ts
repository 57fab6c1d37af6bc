import { answerParent } from '../../../platform/spreadsheet/bounded';
import { readTimetable } from './timetable';

answerParent(readTimetable);
