import { Problem } from '../../../platform/problem';
import { readTimetable, type ParseOptions, type ParsedTimetable } from './timetable';

export interface ParseRequest {
  file: Buffer;
  options: ParseOptions;
}

export type ParseResult =
  { parsed: ParsedTimetable } | { refusal: Problem['body'] } | { error: unknown };

process.once('message', async ({ file, options }: ParseRequest) => {
  const result: ParseResult = await readTimetable(file, options).then(
    (parsed) => ({ parsed }),
    (error: unknown) => (error instanceof Problem ? { refusal: error.body } : { error }),
  );
  process.send?.(result, () => process.disconnect());
});
