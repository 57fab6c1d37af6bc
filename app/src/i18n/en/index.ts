export { common } from './common';
export { dates } from './dates';
export { fields } from './fields';
export { frame } from './frame';
export { plans } from './plans';
export { refusals } from './refusals';
export { signIn } from './signIn';
export { titles } from './titles';
