import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { isTab } from './routes';
import type { RootParams, ScreenName, ScreenParams } from './types';

export const navigationRef = createNavigationContainerRef<RootParams>();

type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

/** Opens any screen or tab. A tab closes the screens above it, and is by default as it was left. */
export function openScreen(...[name, params]: Destination): void {
  if (!navigationRef.isReady()) return;
  navigationRef.dispatch(
    isTab(name)
      ? CommonActions.navigate('Tabs', { screen: name, params, merge: !params }, { pop: true })
      : CommonActions.navigate(name, params),
  );
}
