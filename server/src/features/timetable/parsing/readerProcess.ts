import { answerParent } from '../../../platform/spreadsheet/answerParent';
import { readTimetable } from './timetable';

answerParent(readTimetable);
