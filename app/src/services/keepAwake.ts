import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onForeground } from './foreground';
import { newId } from './ids';

/** Keeps the screen lit until the returned function is called. A browser may refuse. */
export function keepAwake(onAnswer: (refused: boolean) => void): () => void {
  const tag = newId();
  let activation = Promise.resolve();
  const activate = (): void => {
    activation = activateKeepAwakeAsync(tag);
    activation.then(
      () => onAnswer(false),
      () => onAnswer(true),
    );
  };
  activate();
  // A browser drops the lock whenever its page is hidden.
  const stopRenewing = onForeground(activate);

  return () => {
    stopRenewing();
    void Promise.allSettled([activation.then(() => deactivateKeepAwake(tag))]);
  };
}
