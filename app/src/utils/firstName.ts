export const firstName = (name: string): string => name.replace(/ .*/, '');
