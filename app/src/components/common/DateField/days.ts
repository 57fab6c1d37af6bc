import { lightFormat } from 'date-fns/lightFormat';
import { capitalised } from '@/utils/dateWords';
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

/** Noon exists on every day in every zone, which midnight does not. */
export function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

export function dayOf(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Reads 2027-01-12 or 20270112, and gives '' for anything that is no day. */
export function readDay(text: string): string {
  const day = /^(\d{4})-?(\d\d)-?(\d\d)$/.exec(text.trim())?.slice(1).join('-');
  if (!day) return '';
  const date = noonOf(day);
  return !Number.isNaN(date.getTime()) && dayOf(date) === day ? day : '';
}

/** The chosen day, or else today, kept within the range. */
export function openingDay(value: string, { min, max }: DayRange): Date {
  const day = value || dayOf(new Date());
  if (min && day < min) return noonOf(min);
  return noonOf(max && day > max ? max : day);
}

/** "Tuesday 12 January", with the year unless it is this one. */
export function spellDay(day: string, locale: string): string {
  if (!day) return '';
  const date = noonOf(day);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  const weekday = date.toLocaleDateString(locale, { weekday: 'long' });
  return `${capitalised(weekday)} ${date.toLocaleDateString(locale, { day: 'numeric', month: 'long', year })}`;
}
