import type { ComponentType, ReactElement } from 'react';
import * as appWide from './registry/appWide';

// One chunk for all later screens, because Metro moves whatever two chunks share, such as zod,
// into a script that the first screen waits for.
export * as screens from './registry/laterScreens';

export function AppWideParts(): ReactElement[] {
  return Object.entries<ComponentType>(appWide).map(([name, Part]) => <Part key={name} />);
}
