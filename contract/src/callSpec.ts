import type { z } from 'zod';

export interface CallSpec {
  summary: string;
  access: 'public' | 'member' | 'admin';
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is multipart: a `file` of at most this size, beside the fields of `body`. */
  uploadBytes?: number;
  /** With neither `answer` nor `download`, the call answers 204. */
  answer?: z.ZodType;
  /** The media type of an answer that is a file. */
  download?: string;
}

/** Calls by method and path. Every `:parameter` is a UUID. */
export type CallTable = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  CallSpec
>;
