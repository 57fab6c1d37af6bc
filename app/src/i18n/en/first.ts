// What the first web bundle's code says. All other texts arrive with the later screens.
export { attention } from './attention';
export { common } from './common';
export { dates } from './dates';
export { fields } from './fields';
export { frame } from './frame';
export { lead } from './lead';
export { mySessions } from './mySessions';
export { planSync } from './planSync';
export { refusals } from './refusals';
export { session } from './session';
export { setup } from './setup';
export { signIn } from './signIn';
export { titles } from './titles';
