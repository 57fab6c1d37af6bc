// The published list is mostly English, and leaves out plain repeats and runs of keys.
const localFavourite = /^(inhopp|l[öo]senord|sommar|vinter|sverige|hejsan)\d*!?$/;
const repeat = /^(.{1,4})\1+$/su;
const runs = '01234567890 09876543210 abcdefghijklmnopqrstuvwxyz';

export async function isCommonPassword(password: string): Promise<boolean> {
  const lowerCase = password.normalize().toLowerCase();
  if (localFavourite.test(lowerCase) || repeat.test(lowerCase) || runs.includes(lowerCase)) {
    return true;
  }
  // Loaded when first needed: unpacking the list would slow every start.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return dictionary['passwords-common'].includes(lowerCase);
}
