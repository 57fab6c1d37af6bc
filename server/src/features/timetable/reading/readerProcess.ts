import { Problem } from '../../../platform/problem';
import { readTimetable, type Context, type Reading } from './timetable';

export interface Order {
  file: Buffer;
  context: Context;
}

export type Outcome = { reading: Reading } | { refusal: Problem['body'] } | { fault: unknown };

process.once('message', async ({ file, context }: Order) => {
  const outcome: Outcome = await readTimetable(file, context).then(
    (reading) => ({ reading }),
    (fault: unknown) => (fault instanceof Problem ? { refusal: fault.body } : { fault }),
  );
  process.send?.(outcome, () => process.disconnect());
});
