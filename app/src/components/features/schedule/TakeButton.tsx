import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SteadyButton } from '@/components/features/frame/SteadyButton';
import { useAction } from '@/hooks/forms/useAction';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { toast } from '@/store/feedback';
import { takeSession } from '@/store/swaps';

interface Props {
  sessionId: string;
  /** As shown beside the button. */
  start: string;
  /** Takes this swap request only, and never a later one. */
  swapId?: string;
  compact?: boolean;
  /** A fuller name, where a list has several. */
  'aria-label'?: string;
  /** Runs after each attempt, won or not. */
  onSettled?: () => void;
}

export function TakeButton({
  sessionId,
  start,
  swapId,
  compact,
  onSettled,
  ...name
}: Props): ReactElement {
  const { t } = useTranslation();
  const wordsOf = useSessionWords();
  const { run, busy } = useAction(async () => {
    const { concept, when } = wordsOf(
      await takeSession(sessionId, swapId).finally(() => void onSettled?.()),
    );
    toast.success(t('take.yours', { concept: concept.name, when }), { title: t('take.thanks') });
  });

  return (
    <SteadyButton
      {...name}
      subject={[sessionId, swapId, start].join()}
      label={compact ? t('take.short') : t(swapId ? 'take.swap' : 'take.session')}
      compact={compact}
      busy={busy}
      onPress={run}
    />
  );
}
