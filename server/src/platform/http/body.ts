import type { CallSpec } from '@inhopp/contract/callSpec';
import { limits } from '@inhopp/contract/limits';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { Problem } from '../problem';

type BodyReader = (request: Request, response: Response) => Promise<void>;

const stalledMs = 30_000;

/** JSON bodies as they were sent. A parsed one can be nested too deeply to stringify. */
export const rawBodies = new WeakMap<object, Buffer>();
const keepRawBody = (request: object, _response: unknown, body: Buffer): unknown =>
  rawBodies.set(request, body);

/** Reads a call's JSON or multipart body into `request.body` and `request.file`. */
export function bodyReader({ uploadBytes }: CallSpec): BodyReader {
  const bytes = uploadBytes ?? limits.bodyBytes;
  const parser = uploadBytes
    ? multer({
        limits: { fileSize: bytes, files: 1, fields: 20, fieldSize: limits.bodyBytes },
      }).single('file')
    : // Whatever its content type: a body that was skipped would read as "use the defaults".
      express.json({ limit: bytes, type: () => true, verify: keepRawBody });

  function refusal(error: { code?: string; status?: number }): Problem {
    if (error.status === 413 || error.code === 'LIMIT_FILE_SIZE') {
      return new Problem('too_large', { megabytes: bytes / 1024 / 1024 });
    }
    const expected = uploadBytes ? 'multipart form data with one `file`' : 'a JSON object';
    return new Problem('invalid_input', { reason: `the body must be ${expected}` });
  }

  return (request, response) =>
    new Promise((resolve, reject) => {
      // A body that stalls or was given up must not keep its place among the user's calls.
      const giveUp = (): void => reject(refusal({}));
      if (request.readableEnded) return resolve();
      if (request.destroyed) return giveUp();
      response.once('close', giveUp);
      request.setTimeout(stalledMs);
      parser(request, response, (error?: unknown) => {
        request.setTimeout(0);
        if (error || (uploadBytes && !request.file)) reject(refusal(error ?? {}));
        else resolve();
      });
    });
}
