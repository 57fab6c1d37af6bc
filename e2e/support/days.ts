import { Temporal } from 'temporal-polyfill';

const today = () => Temporal.Now.plainDateISO('Europe/Stockholm');

/** The gym's date so many days from today. */
export const inDays = (days: number) => today().add({ days }).toString();

/** A day of next week, which is always in the future. Monday is 1. */
export const nextWeek = (weekday: number) => inDays(7 - today().dayOfWeek + weekday);
