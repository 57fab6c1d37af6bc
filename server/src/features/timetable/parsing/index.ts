import { limitAsync } from 'es-toolkit';
import { forkScript } from '../../../platform/forkScript';
import { Problem } from '../../../platform/problem';
import type { ParseRequest, ParseResult } from './readerProcess';
import { readTimetable, type ParseOptions, type ParsedTimetable } from './timetable';
import { isWorkbook } from './workbook';

const maxInlineBytes = 32 * 1024;
const maxMegabytes = 256;
const maxSeconds = 30;

function parseInChildProcess(request: ParseRequest): Promise<ParsedTimetable> {
  return new Promise((resolve, reject) => {
    forkScript(import.meta.url, 'readerProcess', [], {
      execArgv: [`--max-old-space-size=${maxMegabytes}`],
      timeout: maxSeconds * 1000,
      serialization: 'advanced',
      stdio: 'ignore',
    })
      .once('message', (result: ParseResult) => {
        if ('parsed' in result) resolve(result.parsed);
        else if ('error' in result) reject(result.error);
        else reject(new Problem(result.refusal.code, result.refusal));
      })
      .on('error', reject)
      // An uncaught exception exits with 1. Anything else means that it ran out of memory or time.
      .once('close', (code) =>
        reject(
          code === 1 ? new Error('The reader did not start') : new Problem('too_much_to_read'),
        ),
      )
      .send(request);
  });
}

const parseOneAtATime = limitAsync(parseInChildProcess, 1);

/**
 * Reading blocks, and a small workbook can fill the memory. So all but short texts are read in a
 * process of their own, one at a time.
 */
export function parseTimetable(file: Buffer, options: ParseOptions): Promise<ParsedTimetable> {
  if (file.length <= maxInlineBytes && !isWorkbook(file)) return readTimetable(file, options);
  return parseOneAtATime({ file, options });
}
