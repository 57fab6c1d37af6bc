import { deviceDay, isDay } from '@/utils/days';
import type { FieldButtonLook } from '../FieldButton';

export interface DayRange {
  min?: string;
  max?: string;
}

export interface DateFieldProps extends FieldButtonLook, DayRange {
  /** A day as yyyy-MM-dd, or '' for none. */
  value: string;
  onChange: (day: string) => void;
}

/** Reads 2027-01-12 or 20270112, and gives '' for anything that is no day. */
export function readDay(text: string): string {
  const day = text.trim().replace(/^(\d{4})-?(\d\d)-?/, '$1-$2-');
  return isDay(day) ? day : '';
}

/** The chosen day, or else today, kept within the range. */
export function openingDay(value: string, { min, max }: DayRange): string {
  const day = value || deviceDay();
  if (min && day < min) return min;
  return max && day > max ? max : day;
}
