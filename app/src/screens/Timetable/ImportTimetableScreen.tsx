import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack, Text, Title } from '@/components/common';
import { Page } from '@/components/features/frame';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useOpenPlanning } from '@/hooks/navigation/useOpenPlanning';
import { useAdminGym } from '@/hooks/planning/usePlanningGym';
import { useTimetableImport } from '@/hooks/planning/useTimetableImport';
import type { RouteProps } from '@/navigation/types';
import type { ImportStep } from '@/utils/importSteps';
import { ColumnsStep } from './ColumnsStep';
import { DatesStep } from './DatesStep';
import { FileStep } from './FileStep';
import { ImportFooter } from './ImportFooter';
import { ImportSummary } from './ImportSummary';
import { NamesStep } from './NamesStep';
import { ReviewStep } from './ReviewStep';
import { StepBar } from './StepBar';

function Introduction({ to }: { to: ImportStep | 'done' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xxs">
      <Title>{t(`timetable.${to}.title`)}</Title>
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
  const gymId = useAdminGym(route.params?.gymId) ?? '';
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
      {asking && step === 'review' && (
        <ReviewStep {...asking} onRevise={flow.revise} onPickFile={flow.pickFile} />
      )}
    </Page>
  );
}
