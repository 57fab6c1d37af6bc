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

/** The parts of a day in the usual week. */
export const dayParts = ['early', 'morning', 'lunch', 'afternoon', 'evening'] as const;
export type DayPart = (typeof dayParts)[number];

export const dayPartHours: Record<DayPart, [from: number, to: number]> = {
  early: [0, 8],
  morning: [8, 11],
  lunch: [11, 13],
  afternoon: [13, 16],
  evening: [16, 24],
};
