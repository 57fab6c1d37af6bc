import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { RootParams } from './types';

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<RootParams>,
  Action
>;

interface Destination {
  name?: string;
  params?: object;
}

const idOf = ({ params }: Destination = {}): unknown =>
  params && 'id' in params ? params.id : undefined;

const isAnotherRecord = (from?: Destination, to?: Destination): boolean =>
  from?.name === to?.name && idOf(from) !== idOf(to);

/**
 * Opens another record as another screen, which inherits nothing typed into this one. A screen's
 * `getId` does that too, but also reorders the stack, after which phones stop answering to taps.
 */
export const screenForEachRecord = <Action extends NavigationAction>(
  stock: StackRouter<Action>,
): Partial<StackRouter<Action>> => ({
  getStateForAction(state, action, options) {
    const pushes =
      action.type === 'NAVIGATE' && isAnotherRecord(state.routes.at(-1), action.payload);
    return stock.getStateForAction(state, pushes ? { ...action, type: 'PUSH' } : action, options);
  },
});
