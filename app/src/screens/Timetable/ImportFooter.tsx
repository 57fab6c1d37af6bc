import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Notice, Stack } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { useJustShown } from '@/hooks/forms/useJustShown';
import type { Review } from '@/hooks/planning/useReview';
import type { openQuestion } from '@/utils/importSteps';

interface Props {
  flow: Pick<Review, 'busy' | 'error'>;
  /** A press just after it has changed was meant for the step before. Without it, none is ignored. */
  step?: string;
  label: string;
  question?: ReturnType<typeof openQuestion>;
  onPress: () => void;
}

/** The step's main action, with what went wrong or what it waits for. */
export function ImportFooter({ flow, step, question, ...button }: Props): ReactElement {
  const { t } = useTranslation();
  const justShown = useJustShown(step);

  return (
    <Stack gap="sm">
      <Notice kind="error" text={flow.error} />
      <Caption align="center">{question && t(`timetable.waiting.${question}`)}</Caption>
      <OnlineButton
        {...button}
        busy={flow.busy}
        paused={justShown && !!step}
        disabled={!!question}
      />
    </Stack>
  );
}
