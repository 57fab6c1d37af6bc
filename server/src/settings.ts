import { isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import express from 'express';
import { z } from 'zod';
import { StartupError } from './platform/startupError';

const address = (protocol: RegExp, example: string): z.ZodString =>
  z
    .string()
    .refine(
      (value) => URL.canParse(value) && protocol.test(value),
      `must be an address such as ${example}`,
    );

function expressTrusts(proxies: string | number): boolean {
  try {
    express().set('trust proxy', proxies);
    return true;
  } catch {
    return false;
  }
}

const badPort = 'must be a number from 0 to 65535';
const badCount = 'must be a number of backups, or 0 for none';
const appleId = z.string().regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters and digits');

const settingsSchema = z.object({
  PORT: z.coerce.number(badPort).int(badPort).min(0, badPort).max(65_535, badPort).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(/^https?:\/\/[^/?#]+\/?$/, 'https://inhopp.example.com')
    .transform((value) => new URL(value).origin)
    .optional(),
  DATA_DIR: z
    .string()
    .default(() => envPaths('inhopp', { suffix: '' }).data)
    .transform((folder) => resolve(folder)),
  BACKUP_DIR: z
    .string()
    .transform((folder) => resolve(folder))
    .optional(),
  BACKUP_KEEP: z.coerce.number(badCount).int(badCount).min(0, badCount).default(7),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/inhopp')
    .optional(),
  SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must be an email address').optional(),
  APNS_URL: address(/^https?:\/\//, 'https://api.push.apple.com').optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: appleId.optional(),
  APNS_TEAM_ID: appleId.optional(),
  APNS_TOPIC: z
    .string()
    .regex(/^[\w.-]+$/, "must be the app's bundle identifier")
    .optional(),
  FCM_URL: address(/^https?:\/\//, 'https://fcm.googleapis.com').optional(),
  FCM_KEY_FILE: z.string().optional(),
  WEB_PUSH_HOSTS: z
    .string()
    .transform((value) =>
      value
        .toLowerCase()
        .trim()
        .split(/\s*,\s*/),
    )
    .refine(
      (hosts) => hosts.every((host) => /^(\*\.)?[a-z\d][a-z\d.-]*$/.test(host)),
      'must be host names with commas between them, or none',
    )
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
    .refine(expressTrusts, 'must be a number of proxies, or their addresses, such as loopback')
    .optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Where this machine reaches a server that listens on that host and port. */
export function localUrl({ HOST, PORT }: Pick<Settings, 'HOST' | 'PORT'>): string {
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${PORT}`;
}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  throw new StartupError(
    error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '),
  );
}
