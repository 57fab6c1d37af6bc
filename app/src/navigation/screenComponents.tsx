import type { ComponentType, ReactElement, ReactNode } from 'react';
import { deferred } from '@/components/common/deferred';
import { Page } from '@/components/features/frame';
import * as firstScreens from './registry/firstScreens';
import { stackRoutes, tabPaths } from './routes';
import type { RouteProps, ScreenName } from './types';

type FirstName = keyof typeof firstScreens;
type LaterScreens = { [Name in Exclude<ScreenName, FirstName>]: ComponentType<RouteProps<Name>> };

const BlankPage = ({ children }: { children: ReactNode }): ReactElement => <Page>{children}</Page>;
const Unseen = (): null => null;

const laterScreens = async (): Promise<LaterScreens> => (await import('./laterChunk')).screens;
const laterNames = Object.keys({ ...tabPaths, ...stackRoutes }).filter(
  (name): name is keyof LaterScreens => !(name in firstScreens),
);

export const screenComponents = Object.fromEntries([
  ...Object.entries(firstScreens),
  ...laterNames.map((name) => [
    name,
    deferred(async () => (await laterScreens())[name] as ComponentType, BlankPage),
  ]),
]) as Record<ScreenName, ComponentType>;

export const PushHost = deferred(async () => (await import('./laterChunk')).PushHost, Unseen);
export const AdminRail = deferred(async () => (await import('./laterChunk')).AdminRail, Unseen);
