import type { FieldButtonLook } from '../FieldButton';

export interface TimeFieldProps extends FieldButtonLook {
  /** A time as HH:mm, or '' for none. */
  value: string;
  onChange: (time: string) => void;
}

/** Reads 18:30, 18.30, 1830, 630 or 18, and gives '' for anything that is no time. */
export function readTime(text: string): string {
  const [, hours, minutes = '00'] =
    /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : '';
}
