import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { isDay } from '@/utils/days';
import { tabOf } from './places';
import { stackRoutes, tabPaths } from './routes';
import type { RootParams } from './types';

type LinkedState = NonNullable<ReturnType<typeof getStateFromPath>>;

const day = (text: string): string | undefined => (isDay(text) ? text : undefined);

// A mistyped date or position in an address is left out, so no screen has to check it.
const parse = {
  date: day,
  from: day,
  to: day,
  position: (text: string) => (/^[1-9]\d{0,8}$/.test(text) ? Number(text) : undefined),
};

const config = {
  path: 'app',
  screens: {
    Tabs: {
      screens: Object.fromEntries(
        Object.entries(tabPaths).map(([name, path]) => [name, { path, parse }]),
      ),
    },
    ...Object.fromEntries(
      Object.entries(stackRoutes).map(([name, [path]]) => [name, { path, parse }]),
    ),
  },
};

/** The last link that could not be opened, such as one to a session before sign-in. */
let waiting: LinkedState | undefined;

/** The linked screen on top of its tab or the first screen, so that there is somewhere to go back to. */
function openable(state: LinkedState, [first, ...others]: string[]): LinkedState | undefined {
  const target = state.routes[0]?.name ?? '';
  if (target === first) return state;
  if (!first || !others.includes(target)) return undefined;
  const tab = tabOf(target);
  const below = { name: first, state: tab && { routes: [{ name: tab }] } };
  return { index: 1, routes: [below, ...state.routes] };
}

export function takeWaitingLink(routeNames: string[]): LinkedState | undefined {
  const state = waiting && openable(waiting, routeNames);
  if (state) waiting = undefined;
  return state;
}

export const linkingFor = (routeNames: () => string[]): LinkingOptions<RootParams> => ({
  prefixes: ['inhopp://'],
  config,

  // The set-up code stays behind the #, which a browser sends to no server or log. The first
  // screen keeps its last slash, without which it lies outside the service worker's scope.
  getPathFromState: (state, options) =>
    getPathFromState(state, options)
      .replace('/setup?code=', '/setup#code=')
      .replace(/^\/app(?!\/)/, '/app/'),

  getStateFromPath(path, options) {
    const fragment = path.endsWith('/setup') ? (globalThis.location?.hash ?? '') : '';
    const address = path + fragment;
    const linked = getStateFromPath(address.replace('/setup#code=', '/setup?code='), options);
    if (!linked) return undefined;
    // The path as parsed would otherwise be shown in place of what getPathFromState gives.
    Object.assign(findFocusedRoute(linked) ?? {}, { path: undefined });
    const opened = openable(linked, routeNames());
    waiting = opened ? undefined : linked;
    return opened;
  },
});
