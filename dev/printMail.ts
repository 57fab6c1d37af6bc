import type { CaughtMail } from './mailSink';

/** Shows a caught mail in the terminal, which is the inbox of a local run. */
export function printMail({ to, subject, text }: CaughtMail): void {
  console.log(`\nMail to ${to.join(', ')}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}\n`);
}
