import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { Page } from '@/components/features/frame';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useAdminGym } from '@/hooks/planning/usePlanningGym';
import { useTimetableImport } from '@/hooks/planning/useTimetableImport';
import type { RouteProps } from '@/navigation/types';
import { openQuestion } from '@/utils/importSteps';
import { ColumnsStep } from './ColumnsStep';
import { DatesStep } from './DatesStep';
import { FileStep } from './FileStep';
import { ImportFooter } from './ImportFooter';
import { Introduction } from './Introduction';
import { NamesStep } from './NamesStep';
import { ReviewStep } from './ReviewStep';
import { SavedPage } from './SavedPage';
import { StepBar } from './StepBar';
import { useSaveLabel } from './useTimetableWords';

export function ImportTimetableScreen({
  route,
  navigation,
}: RouteProps<'ImportTimetable'>): ReactElement {
  const { t } = useTranslation();
  const gymId = useAdminGym(route.params?.gymId) ?? '';
  const flow = useTimetableImport(gymId);
  const { step, file, preview, choices, result } = flow;
  const saveLabel = useSaveLabel('import', preview);
  useLeaveGuard(step !== 'file' && !result);

  if (result) {
    return (
      <SavedPage result={result}>
        <Button variant="secondary" label={t('timetable.done.more')} onPress={flow.restart} />
      </SavedPage>
    );
  }

  const onward = step === 'review' ? saveLabel : t('common.continue');
  const action =
    preview && onward
      ? {
          step,
          label: onward,
          question: openQuestion(step, preview, choices),
          onPress: flow.proceed,
        }
      : { label: t(`timetable.file.${preview ? 'another' : 'choose'}`), onPress: flow.pickFile };
  const asking = preview && { preview, choices, onChoose: flow.choose };
  return (
    <Page
      key={step}
      subtitle={file?.name}
      belowHeader={<StepBar step={step} />}
      footer={<ImportFooter {...action} flow={flow} />}
      {...(step !== 'file' && { onBack: flow.back })}
    >
      <Introduction title={t(`timetable.${step}.title`)} text={t(`timetable.${step}.text`)} />
      {step === 'file' && (
        <FileStep
          gymId={gymId}
          fileName={file?.name}
          onChangeGym={(id) => navigation.setParams({ gymId: id })}
          onPickFile={flow.pickFile}
        />
      )}
      {asking && step === 'columns' && <ColumnsStep {...asking} onRevise={flow.revise} />}
      {asking && step === 'dates' && <DatesStep {...asking} />}
      {asking && step === 'names' && <NamesStep {...asking} />}
      {asking && step === 'review' && (
        <ReviewStep {...asking} onRevise={flow.revise} onPickFile={flow.pickFile} />
      )}
    </Page>
  );
}
