/** The temporary password in an invitation. */
export function passwordIn(mail: { text: string }): string {
  const password = /(?:password|lösenord): *(\S+)/i.exec(mail.text)?.[1];
  if (!password) throw new Error(`No password in: ${mail.text}`);
  return password;
}
