import * as en from './en';
import { addTexts } from './index';
import * as sv from './sv';

addTexts({ en, sv });
