import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect, inject, onTestFinished } from 'vitest';
import { startEmbeddedDatabase } from '../src/platform/database/embedded';
import { startServer, type RunningServer } from '../src/server';
import { readSettings } from '../src/settings';
import { Client, secretsSeen } from './client';
import { keepForNextFile, takeSpareEngine, type Engine } from './spareEngines';

type Env = Record<string, string>;

/** Settings for an empty database of the kind that this test project runs on. */
export async function freshDatabase({ migrated = false } = {}): Promise<Env> {
  const DATA_DIR = await mkdtemp(join(inject('scratchFolder'), 'data-'));
  const postgresUrl = inject('postgresUrl');
  if (!postgresUrl) {
    if (migrated) await cp(inject('migratedFolder'), DATA_DIR, { recursive: true });
    return { DATA_DIR };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(`create database ${name} template ${migrated ? 'template1' : 'template0'}`);
  await client.end();
  return { DATA_DIR, DATABASE_URL: Object.assign(new URL(postgresUrl), { pathname: name }).href };
}

export class TestServer {
  env: Env = {};
  logs: string[] = [];
  engine?: Engine;
  private running?: RunningServer;

  get url() {
    return this.running!.url;
  }

  get db() {
    return this.running!.database;
  }

  /** Calls with that token, or with none. */
  client(token?: string) {
    return new Client(this, token);
  }

  async start(env = this.env) {
    this.env = env;
    const settings = readSettings({ PORT: '0', LOG_LEVEL: 'debug', ...env });
    const log = { write: (line: string) => this.logs.push(line) };
    this.running = await startServer(settings, log, async (...where) => {
      this.engine ??= await startEmbeddedDatabase(...where);
      return { pool: this.engine.pool, stop: async () => this.detachEngine()?.stop() };
    });
    return this;
  }

  /** Runs with other settings until the test ends. The database stays up. */
  async restartWith(changes: Env) {
    const restart = async (env: Env) => {
      const engine = this.detachEngine();
      await this.stop();
      this.engine = engine;
      await this.start(env);
    };
    const usual = this.env;
    onTestFinished(() => restart(usual));
    await restart({ ...usual, ...changes });
  }

  /** The embedded database then outlives the server. */
  detachEngine() {
    const { engine } = this;
    this.engine = undefined;
    return engine;
  }

  async stop() {
    await this.running?.stop();
    this.running = undefined;
  }
}

/** A real server on a database of its own, for the tests of one file. */
export function useServer(extraEnv: () => Env | Promise<Env> = () => ({})) {
  const server = new TestServer();
  beforeAll(async () => {
    secretsSeen.clear();
    const spare = takeSpareEngine();
    server.engine = spare?.engine;
    const database = spare ? { DATA_DIR: spare.folder } : await freshDatabase({ migrated: true });
    await server.start({ ...database, ...(await extraEnv()) });
  });
  afterAll(async () => {
    const engine = server.detachEngine();
    await server.stop();
    if (engine) await keepForNextFile(engine, server.env.DATA_DIR);
    else await rm(server.env.DATA_DIR, { recursive: true, force: true });
    const logs = server.logs.join('');
    // A six-digit code counts only as a word of its own, as a timestamp could hold its digits.
    const isLogged = (secret: string) =>
      (secret.length === 6 ? logs.split(/\W/) : logs).includes(secret);
    expect([...secretsSeen].filter(isLogged), 'secrets in the log').toEqual([]);
    expect(server.logs.filter((line) => line.includes('went wrong on the server'))).toEqual([]);
  });
  return server;
}
