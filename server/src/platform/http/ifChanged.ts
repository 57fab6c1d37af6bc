import type { Request, Response } from 'express';
import { JsonText } from './jsonText';

/** Answers 304, without reading, to a client that already has this version. */
export async function ifChanged(
  { request, response }: { request: Request; response: Response },
  version: string,
  read: () => Promise<JsonText>,
): Promise<JsonText> {
  const tag = `W/"${version}"`;
  const unchanged = request.headers['if-none-match'] === tag;
  const answer = unchanged ? new JsonText('') : await read();
  response.setHeader('ETag', tag);
  if (unchanged) response.status(304).end();
  return answer;
}
