import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useAdminGym } from '@/hooks/planning/usePlanningGym';
import { useWeekCopy } from '@/hooks/planning/useWeekCopy';
import { useDateWords } from '@/hooks/time/useDateWords';
import type { RouteProps } from '@/navigation/types';
import { dotted } from '@/utils/dotted';
import { openQuestion } from '@/utils/importSteps';
import { CopyFields } from './CopyFields';
import { ImportFooter } from './ImportFooter';
import { Introduction } from './Introduction';
import { ReviewStep } from './ReviewStep';
import { SavedPage } from './SavedPage';
import { useSaveLabel } from './useTimetableWords';

export function CopyWeekScreen({ route }: RouteProps<'CopyWeek'>): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const { gym } = useDirectory();
  const flow = useWeekCopy(useAdminGym(route.params?.gymId));
  const { copy, choices, preview, result } = flow;
  const saveLabel = useSaveLabel('copy', preview);
  useLeaveGuard(!!choices.rows && !result);

  if (result) return <SavedPage result={result} />;

  if (!preview) {
    const question = copy.term.from && copy.term.to ? undefined : 'term';
    const onward = { label: t('common.continue'), onPress: () => flow.revise({}) };
    return (
      <Page
        key="fields"
        footer={!!copy.weekOf && <ImportFooter {...onward} flow={flow} question={question} />}
      >
        <Introduction title={t('terms.copy.title')} text={t('terms.copy.text')} />
        <CopyFields flow={flow} />
      </Page>
    );
  }

  const back = (): void => void (flow.busy || flow.show({ choices }));
  const action = saveLabel
    ? { label: saveLabel, question: openQuestion('review', preview, choices), onPress: flow.save }
    : { label: t('terms.copy.another'), onPress: back };
  return (
    <Page
      key="review"
      subtitle={dotted(
        words.week(copy.weekOf),
        copy.gymId ? gym(copy.gymId).name : t('terms.allGyms'),
      )}
      footer={<ImportFooter {...action} flow={flow} step="review" />}
      onBack={back}
    >
      <Introduction title={t('timetable.review.title')} text={t('timetable.review.text')} />
      <ReviewStep
        preview={preview}
        choices={choices}
        onChoose={flow.choose}
        onRevise={flow.revise}
      />
    </Page>
  );
}
