import type { ComponentType, ReactElement, ReactNode } from 'react';
import { deferred, Page } from '@/components/features/frame';
import * as firstScreens from './registry/firstScreens';
import { stackRoutes, tabPaths } from './routes';
import type { RouteProps, ScreenName } from './types';

type Screens = { [Name in ScreenName]?: ComponentType<RouteProps<Name>> };

const BlankPage = ({ children }: { children: ReactNode }): ReactElement => <Page>{children}</Page>;
const Unseen = (): null => null;

const pick = (screens: Screens, name: ScreenName): ComponentType | undefined =>
  screens[name] as ComponentType | undefined;

const componentOf = (name: ScreenName): ComponentType =>
  pick(firstScreens, name) ??
  deferred(async () => {
    const Found = pick((await import('./laterChunk')).screens, name);
    if (!Found) throw new Error(`No screen is registered as ${name}`);
    return Found;
  }, BlankPage);

const names = Object.keys({ ...tabPaths, ...stackRoutes }) as ScreenName[];

export const screenComponents = Object.fromEntries(
  names.map((name) => [name, componentOf(name)]),
) as Record<ScreenName, ComponentType>;

export const AppWideParts = deferred(
  async () => (await import('./laterChunk')).AppWideParts,
  Unseen,
);
