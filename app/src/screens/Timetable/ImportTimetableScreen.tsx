import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack, Text } from '@/components/common';
import { Page } from '@/components/features/frame';
import { ColumnsStep } from '@/components/features/timetable/ColumnsStep';
import { DatesStep } from '@/components/features/timetable/DatesStep';
import { FileStep } from '@/components/features/timetable/FileStep';
import { ImportSummary } from '@/components/features/timetable/ImportSummary';
import { NamesStep } from '@/components/features/timetable/NamesStep';
import { ReviewStep } from '@/components/features/timetable/ReviewStep';
import { StepBar } from '@/components/features/timetable/StepBar';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOpenPlanning } from '@/hooks/useOpenPlanning';
import { usePlanningGym } from '@/hooks/usePlanningGym';
import { useTimetableImport } from '@/hooks/useTimetableImport';
import type { RouteProps } from '@/navigation/types';
import type { ImportStep } from '@/utils/importSteps';
import { ImportFooter } from './ImportFooter';

function Introduction({ to }: { to: ImportStep | 'done' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xxs">
      <Text variant="title" heading={2}>
        {t(`timetable.${to}.title`)}
      </Text>
      <Text tone="muted">{t(`timetable.${to}.text`)}</Text>
    </Stack>
  );
}

export function ImportTimetableScreen({
  route,
  navigation,
}: RouteProps<'ImportTimetable'>): ReactElement {
  const { t } = useTranslation();
  const openPlanning = useOpenPlanning();
  const gymId = usePlanningGym(route.params?.gymId) ?? '';
  const flow = useTimetableImport(gymId);
  const { step, file, preview, choices, result } = flow;
  useLeaveGuard(step !== 'file' && !result);

  if (result) {
    const firstWeek = { gymId: result.span?.gymId ?? gymId, date: result.span?.from };
    return (
      <Page
        footer={<Button label={t('timetable.done.open')} onPress={() => openPlanning(firstWeek)} />}
      >
        <Introduction to="done" />
        <ImportSummary totals={result} saved />
        <Button variant="secondary" label={t('timetable.done.more')} onPress={flow.restart} />
      </Page>
    );
  }

  const asking = preview && { preview, choices, onChoose: flow.choose };
  return (
    <Page
      key={step}
      subtitle={file?.name}
      belowHeader={<StepBar step={step} />}
      footer={<ImportFooter flow={flow} />}
      {...(step !== 'file' && { onBack: flow.back })}
    >
      <Introduction to={step} />
      {step === 'file' && (
        <FileStep
          gymId={gymId}
          fileName={file?.name}
          onChangeGym={(id) => navigation.setParams({ gymId: id })}
          onPickFile={flow.pickFile}
        />
      )}
      {asking && step === 'columns' && <ColumnsStep {...asking} />}
      {asking && step === 'dates' && <DatesStep {...asking} />}
      {asking && step === 'names' && <NamesStep {...asking} />}
      {asking && step === 'review' && <ReviewStep {...asking} onPickFile={flow.pickFile} />}
    </Page>
  );
}
