import { answerParent } from '../../../platform/spreadsheet/answerParent';
import { readStaffList } from './read';

answerParent(readStaffList);
