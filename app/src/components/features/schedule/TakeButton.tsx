import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SteadyButton } from '@/components/features/frame/SteadyButton';
import { useAction } from '@/hooks/forms/useAction';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { toast } from '@/store/feedback';
import { takeSession } from '@/store/swaps';

export interface TakeProps {
  sessionId: string;
  /** As shown beside the button. */
  start: string;
  /** Takes this swap request only, and never a later one. */
  swapId?: string;
  /** The session of mine that goes the other way, if the request is a trade. */
  inReturnId?: string | null;
  compact?: boolean;
  wide?: boolean;
  /** A fuller name, where a list has several. */
  'aria-label'?: string;
  /** Runs after each attempt, won or not. */
  onSettled?: () => void;
}

export function TakeButton({
  sessionId,
  start,
  swapId,
  inReturnId,
  compact,
  onSettled,
  ...button
}: TakeProps): ReactElement {
  const { t } = useTranslation();
  const wordsOf = useSessionWords();
  const { run, busy } = useAction(async () => {
    const { concept, when } = wordsOf(
      await takeSession(sessionId, swapId, inReturnId).finally(() => void onSettled?.()),
    );
    toast.success(t('take.yours', { concept: concept.name, when }), {
      title: t(inReturnId ? 'take.traded' : 'take.thanks'),
    });
  });
  const inList = !!button['aria-label'];
  const takeLabel = inList ? 'take.short' : swapId ? 'take.swap' : 'take.session';
  const tradeLabel = inList ? 'take.tradeShort' : 'take.trade';

  return (
    <SteadyButton
      {...button}
      subject={[sessionId, swapId, start].join()}
      label={t(inReturnId ? tradeLabel : takeLabel)}
      compact={compact}
      busy={busy}
      onPress={run}
    />
  );
}
