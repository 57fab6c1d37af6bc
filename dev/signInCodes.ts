import { TOTP } from 'otpauth';

/** The sign-in or reset code in a mail. */
export function codeIn(mail: { text: string }): string {
  const code = /^(?:Code|Kod): (\S+)$/m.exec(mail.text)?.[1];
  if (!code) throw new Error(`No code in: ${mail.text}`);
  return code;
}

/** By default the next step's code, which is valid already and which set-up has not used. */
export const authenticatorCode = (secret: string, stepsAhead = 1): string =>
  new TOTP({ secret }).generate({ timestamp: Date.now() + stepsAhead * 30_000 });
