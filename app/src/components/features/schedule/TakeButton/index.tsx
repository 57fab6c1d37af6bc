import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '@/components/features/frame';
import { useAction } from '@/hooks/useAction';
import { useSessionWords } from '@/hooks/useSessionWords';
import { toast } from '@/store/feedback';
import { takeSession } from '@/store/swaps';
import { styles } from './styles';

interface Props {
  sessionId: string;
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
    <OnlineButton
      {...name}
      label={compact ? t('take.short') : t(swapId ? 'take.swap' : 'take.session')}
      compact={compact}
      busy={busy}
      onPress={run}
      style={compact && styles.inRow}
    />
  );
}
