/** Closed sets of values. Free of zod, so any screen may import it. */
export const languages = ['sv', 'en'] as const;
export type Language = (typeof languages)[number];

export const roles = ['coach', 'admin'] as const;

export const conceptColors = [
  'blue',
  'purple',
  'teal',
  'yellow',
  'pink',
  'green',
  'orange',
  'red',
] as const;

export const conceptIcons = [
  'riding',
  'leaf',
  'boxing',
  'flashlight',
  'music',
  'run',
  'walk',
  'heart-pulse',
  'fire',
  'drop',
  'sun',
  'moon',
  'timer',
  'body',
  'star',
  'group',
] as const;
