import { type ReactElement, useState } from 'react';
import type { PendingTwoStep } from '@/store/account';
import { useMe } from '@/store/signIn';
import { AuthenticatorStep } from './AuthenticatorStep';
import { RecoveryCodesStep } from './RecoveryCodesStep';
import { WhileOff } from './WhileOff';
import { WhileOn } from './WhileOn';

export function TwoStepScreen(): ReactElement {
  const { twoStep } = useMe();
  // Secrets, so they live only as long as the screen.
  const [{ setup, codes }, show] = useState<{ setup?: PendingTwoStep; codes?: string[] }>({});
  const showCodes = (fresh: string[]): void => show({ codes: fresh });

  if (codes) return <RecoveryCodesStep codes={codes} onDone={() => show({})} />;
  if (setup)
    return <AuthenticatorStep setup={setup} onConfirmed={showCodes} onRestart={() => show({})} />;
  if (twoStep) return <WhileOn onNewCodes={showCodes} />;
  return <WhileOff onStarted={(started) => show({ setup: started })} />;
}
