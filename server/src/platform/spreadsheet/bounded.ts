import { limitAsync } from 'es-toolkit';
import { forkScript } from '../forkScript';
import { Problem } from '../problem';
import { isWorkbook } from './workbook';

type Reader<Options, Result> = (file: Buffer, options: Options) => Promise<Result>;
type Answer = { result: unknown } | { refusal: Problem['body'] } | { error: unknown };

const maxInlineBytes = 32 * 1024;
const maxMegabytes = 256;
const maxSeconds = 30;

function readInChildProcess(moduleUrl: string, script: string, request: object): Promise<unknown> {
  return new Promise((resolve, reject) => {
    forkScript(moduleUrl, script, [], {
      execArgv: [`--max-old-space-size=${maxMegabytes}`],
      timeout: maxSeconds * 1000,
      serialization: 'advanced',
      stdio: 'ignore',
    })
      .once('message', (answer: Answer) => {
        if ('result' in answer) resolve(answer.result);
        else if ('error' in answer) reject(answer.error);
        else reject(new Problem(answer.refusal.code, answer.refusal));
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

const readOneAtATime = limitAsync(readInChildProcess, 1);

/**
 * Reading blocks, and a small workbook can fill the memory. So all but short texts are read one at
 * a time by `script`, which lies beside the module and passes the same `read` to `answerParent`.
 */
export function boundedReader<Options, Result>(
  moduleUrl: string,
  script: string,
  read: Reader<Options, Result>,
): Reader<Options, Result> {
  return (file, options) =>
    file.length <= maxInlineBytes && !isWorkbook(file)
      ? read(file, options)
      : (readOneAtATime(moduleUrl, script, { file, options }) as Promise<Result>);
}

export function answerParent<Options>(read: Reader<Options, unknown>): void {
  process.once('message', async ({ file, options }: { file: Buffer; options: Options }) => {
    const answer: Answer = await read(file, options).then(
      (result) => ({ result }),
      (error: unknown) => (error instanceof Problem ? { refusal: error.body } : { error }),
    );
    process.send?.(answer, () => process.disconnect());
  });
}
