import { answerParent } from '../../../platform/spreadsheet/bounded';
import { readStaffList } from './read';

answerParent(readStaffList);
