import { limitAsync } from 'es-toolkit';
import { forkScript } from '../forkScript';
import { Problem } from '../problem';
import type { Answer } from './answerParent';
import { isWorkbook } from './workbook';

type Reader<Options, Result> = (file: Buffer, options: Options) => Promise<Result>;

const maxInlineBytes = 32 * 1024;
const maxMegabytes = 256;
const maxSeconds = 30;

/** Calls the function that `script`, which lies beside the module, passes to `answerParent`. */
export function inChildProcess(
  moduleUrl: string,
  script: string,
  args: unknown[],
  ifTooMuch: Error,
): Promise<unknown> {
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
        reject(code === 1 ? new Error(`${script} did not start`) : ifTooMuch),
      )
      .send(args);
  });
}

const readOneAtATime = limitAsync(inChildProcess, 1);

/**
 * Reading blocks, and a small workbook can fill the memory. So all but short texts are read one at
 * a time by `script`, which passes the same `read` to `answerParent`.
 */
export function boundedReader<Options, Result>(
  moduleUrl: string,
  script: string,
  read: Reader<Options, Result>,
): Reader<Options, Result> {
  return (file, options) =>
    file.length <= maxInlineBytes && !isWorkbook(file)
      ? read(file, options)
      : (readOneAtATime(
          moduleUrl,
          script,
          [file, options],
          new Problem('too_much_to_read'),
        ) as Promise<Result>);
}
