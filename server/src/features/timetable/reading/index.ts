import { forkBeside } from '../../../platform/forkBeside';
import { Problem } from '../../../platform/problem';
import type { Order, Outcome } from './readerProcess';
import { readTimetable, type Context, type Reading } from './timetable';
import { isWorkbook } from './workbook';

const quickBytes = 32 * 1024;
const mostMegabytes = 256;
const mostSeconds = 30;

function readApart(order: Order): Promise<Reading> {
  return new Promise((resolve, reject) => {
    forkBeside(import.meta.url, 'readerProcess', [], {
      execArgv: [`--max-old-space-size=${mostMegabytes}`],
      timeout: mostSeconds * 1000,
      serialization: 'advanced',
      stdio: 'ignore',
    })
      .once('message', (outcome: Outcome) => {
        if ('reading' in outcome) resolve(outcome.reading);
        else if ('fault' in outcome) reject(outcome.fault);
        else reject(new Problem(outcome.refusal.code, outcome.refusal));
      })
      .on('error', reject)
      // Running out of memory or time ends it in another way than an exception does.
      .once('close', (code) =>
        reject(
          code === 1 ? new Error('The reader did not start') : new Problem('too_much_to_read'),
        ),
      )
      .send(order);
  });
}

let lastInQueue: Promise<unknown> = Promise.resolve();

/**
 * Reading blocks, and a small workbook can fill the memory. So all but short texts are read in a
 * process of their own, one at a time.
 */
export function readWithinBounds(file: Buffer, context: Context): Promise<Reading> {
  if (file.length <= quickBytes && !isWorkbook(file)) return readTimetable(file, context);
  const reading = lastInQueue.then(() => readApart({ file, context }));
  lastInQueue = Promise.allSettled([reading]).then(() => undefined);
  return reading;
}
