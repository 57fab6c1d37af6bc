import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { isTab } from './routes';
import type { RootParams, ScreenName, ScreenParams } from './types';

export const navigationRef = createNavigationContainerRef<RootParams>();

type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

/** Opens any screen or tab from anywhere, such as from a push. A tab closes the screens above it. */
export function openScreen(...[name, params]: Destination): void {
  if (!navigationRef.isReady()) return;
  navigationRef.dispatch(
    isTab(name)
      ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
      : CommonActions.navigate(name, params),
  );
}
