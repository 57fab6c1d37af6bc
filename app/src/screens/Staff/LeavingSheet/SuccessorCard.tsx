import type { WeeklyClass } from '@inhopp/contract/coachPage';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Sheet } from '@/components/common';
import { FieldButton } from '@/components/common/FieldButton';
import { CoachPicker } from '@/components/features/planning/CoachPicker';
import { useFitWords } from '@/components/features/planning/useFitWords';
import { useDirectory } from '@/hooks/common/useDirectory';
import { successorFits } from '@/store/coachPage';
import { useResource } from '@/store/loader';
import { objectionsTo, type CoachFit } from '@/utils/coachFit';
import { ClassRow, useClassName } from '../ClassRow';

export interface Heir {
  id: string;
  /** The weeks in which they are busy or away. */
  missed: number;
}

interface Props {
  weekly: WeeklyClass;
  leaverId: string;
  value: Heir | undefined;
  onChange: (heir: Heir | undefined) => void;
}

const toHeir = ({ userId, clashes, awayDates }: CoachFit): Heir => ({
  id: userId,
  missed: new Set([...clashes.map(({ date }) => date), ...awayDates]).size,
});

export function SuccessorCard({ weekly, leaverId, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const words = useFitWords(weekly);
  const className = useClassName(weekly);
  const [open, setOpen] = useState(false);
  const query = useResource(successorFits, open || value ? weekly.nextSessionId : null);
  const fitOf = (id?: string | null): CoachFit | undefined =>
    query.data?.coaches.find(({ userId }) => userId === id);

  const fit = fitOf(value?.id);
  const name = value && personName(value.id);
  const warnings = fit ? objectionsTo(fit).map((objection) => words.sentence(fit, objection)) : [];
  if (value?.missed) {
    const total = weekly.weeks;
    warnings.push(t('coachPage.leaving.some', { name, number: total - value.missed, total }));
  }

  return (
    <Card compact gap="sm">
      <ClassRow weekly={weekly} />
      <FieldButton
        dropdown
        hideLabel
        label={`${t('coachPage.leaving.successor')}, ${className}`}
        icon={value ? 'user-check' : 'team'}
        hue={value ? 'green' : 'grey'}
        text={name ?? t('coachPage.leaving.offer')}
        onPress={() => setOpen(true)}
      />
      <Notice kind="warning" text={warnings.join(' ')} />
      <Sheet
        visible={open}
        tall
        title={t('coachPage.leaving.choose')}
        subtitle={className}
        onClose={() => setOpen(false)}
      >
        <CoachPicker
          optional
          noneLabel={t('coachPage.leaving.offer')}
          subject={weekly}
          availability={{ ...query, current: query.data, fitOf }}
          except={leaverId}
          value={value?.id ?? null}
          onChange={(id) => {
            const chosen = fitOf(id);
            onChange(chosen && toHeir(chosen));
            setOpen(false);
          }}
        />
      </Sheet>
    </Card>
  );
}
