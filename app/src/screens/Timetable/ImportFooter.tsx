import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Notice, Stack } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { useJustShown } from '@/hooks/forms/useJustShown';
import type { TimetableImport } from '@/hooks/planning/useTimetableImport';
import { openQuestion } from '@/utils/importSteps';

/** The step's main action, with what went wrong or what it waits for. */
export function ImportFooter({ flow }: { flow: TimetableImport }): ReactElement {
  const { t } = useTranslation();
  const { step, preview, choices, busy, error } = flow;
  const justShown = useJustShown(step);
  const count = preview?.totals.sessions ?? 0;
  const needsFile = !preview || (step === 'review' && count === 0);
  const question = needsFile ? undefined : openQuestion(step, preview, choices);
  const onward = step === 'review' ? t('timetable.review.save', { count }) : t('common.continue');

  return (
    <Stack gap="sm">
      <Notice kind="error" text={error} />
      <Caption align="center">{question && t(`timetable.waiting.${question}`)}</Caption>
      <OnlineButton
        label={needsFile ? t(`timetable.file.${preview ? 'another' : 'choose'}`) : onward}
        busy={busy}
        paused={justShown && !needsFile}
        disabled={!!question}
        onPress={needsFile ? flow.pickFile : flow.proceed}
      />
    </Stack>
  );
}
