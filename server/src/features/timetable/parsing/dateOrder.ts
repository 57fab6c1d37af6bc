import { weekdayOf } from '@inhopp/contract/days';
import { dateOrders, type DateOrder, type Reading } from '@inhopp/contract/timetableReading';
import { dateIn } from './dates';
import type { Day } from './moments';

interface DateOrderResult {
  /** The orders that the file leaves possible. */
  orders: DateOrder[];
  question: Reading['dateQuestion'];
}

/** Settles 01/02 by the file's other dates and its weekdays, or else asks. */
export function detectDateOrder(days: Day[], today: string): DateOrderResult {
  const open = days.filter(({ date }) => date?.dayFirst !== date?.monthFirst);
  const cases = [...new Map(open.map((day) => [day.text, day])).values()]
    .map(({ text, weekdays, date: written = {} }) => ({
      example: text,
      readings: dateOrders.flatMap((order) => {
        const date = dateIn(written, order, today);
        const fits = date && (weekdays.length === 0 || weekdays.includes(weekdayOf(date)));
        return fits ? { order, date } : [];
      }),
    }))
    .filter(({ readings }) => readings.length > 0);

  const fitAll = dateOrders.filter((order) =>
    cases.every(({ readings }) => readings.some((reading) => reading.order === order)),
  );
  const orders = fitAll.length > 0 ? fitAll : [...dateOrders];
  const question = cases
    .map(({ example, readings }) => ({
      example,
      readings: readings.filter(({ order }) => orders.includes(order)),
    }))
    .find(({ readings }) => new Set(readings.map(({ date }) => date)).size > 1);
  return { orders, question: question ?? null };
}
