/** What two spellings of one name have in common: "Body Pump" is "BODYPUMP®". */
export const nameKey = (name: string): string =>
  name
    .replace(/[\s\p{P}®™]/gu, '')
    .normalize('NFKC')
    .toLowerCase() || name;
