import type { Page } from '@playwright/test';
import { offlineBar } from '../support/offline';
import type { Scene } from './scenes';

export interface State {
  chain: 'demo' | 'empty' | 'long';
  shows(scene: Scene): boolean;
  /** Before the first scene. */
  prepare?(page: Page): Promise<unknown>;
  /** When each scene has been reached. */
  interrupt?(page: Page): Promise<unknown>;
  /** What the browser is meant to log. */
  logs?: RegExp;
}

const everything = () => true;
const eachScreenOnce = ({ isFirst, viewer }: Scene) => isFirst && viewer !== 'nobody';

/** The app's own files, and the calls that it needs to open at all. */
const opening = /^\/(app\/.*|health|about|me|directory|auth\/.*)$/;

const failCalls = (page: Page) =>
  page.route(
    ({ pathname }) => !opening.test(pathname),
    (route) => route.fulfill({ status: 500, json: { code: 'server_error' } }),
  );

async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await offlineBar(page).waitFor();
}

const failed: State = {
  chain: 'demo',
  shows: eachScreenOnce,
  prepare: failCalls,
  logs: /status of 500/,
};

export const states: Record<string, State> = {
  full: { chain: 'demo', shows: everything },
  empty: { chain: 'empty', shows: eachScreenOnce },
  failed,
  offline: {
    chain: 'demo',
    // A class is led undisturbed, with no Offline bar.
    shows: (scene) => eachScreenOnce(scene) && !['Lead', 'Rehearse'].includes(scene.screen),
    interrupt: goOffline,
  },
  uncached: { ...failed, interrupt: goOffline },
  // Last, since the demo's names stay long.
  long: { chain: 'long', shows: ({ viewer }) => viewer !== 'nobody' },
};
