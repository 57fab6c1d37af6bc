import { answerParent } from './bounded';
import { readSheets } from './sheets';

answerParent(readSheets);
