import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SteadyButton } from '@/components/features/frame/SteadyButton';
import { useAction } from '@/hooks/forms/useAction';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { toast } from '@/store/feedback';
import { undoTake } from '@/store/swaps';

interface Props {
  sessionId: string;
  compact?: boolean;
  wide?: boolean;
  /** A fuller name, where a list has several. */
  'aria-label'?: string;
  /** Runs after each attempt. */
  onSettled?: () => void;
}

/** Gives back a session that I have just taken. */
export function UndoButton({ sessionId, onSettled, ...button }: Props): ReactElement {
  const { t } = useTranslation();
  const wordsOf = useSessionWords();
  const { run, busy } = useAction(async (_: void, key) => {
    const { concept, when } = wordsOf(
      await undoTake(sessionId, key).finally(() => void onSettled?.()),
    );
    toast.info(t('take.undone', { concept: concept.name, when }));
  });

  return (
    <SteadyButton
      {...button}
      subject={sessionId}
      variant="secondary"
      icon={button.compact ? undefined : 'undo'}
      label={t('take.undo')}
      busy={busy}
      onPress={run}
    />
  );
}
