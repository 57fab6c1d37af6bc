import type { WeeklyClass } from '@inhopp/contract/coachPage';
import type { Successor } from '@inhopp/contract/staff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SectionTitle, Sheet, Text } from '@/components/common';
import { Loaded, OnlineButton } from '@/components/features/frame';
import { useAction } from '@/hooks/forms/useAction';
import { confirmDiscard } from '@/hooks/forms/useLeaveGuard';
import { workload } from '@/store/coachPage';
import { useResource } from '@/store/loader';
import { SuccessorCard, type Heir } from './SuccessorCard';

interface Props {
  coachId: string;
  /** Those that the coach leaves. */
  gymIds: string[];
  title: string;
  text?: string;
  confirmLabel: string;
  onConfirm: (successors: Successor[]) => Promise<void>;
  onClose: () => void;
}

const keyOf = ({ seriesId, gymId }: WeeklyClass): string => seriesId + gymId;

/** Before someone leaves: their series, each with a choice of who takes over. */
export function LeavingSheet({
  coachId,
  gymIds,
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const query = useResource(workload, { id: coachId, gymIds });
  const [heirs, setHeirs] = useState<Record<string, Heir | undefined>>({});
  const { run, busy, error } = useAction(onConfirm, { inline: true });
  const { futureSessions = 0, series = [] } = query.data ?? {};

  const chosen = series.flatMap((weekly) => {
    const heir = heirs[keyOf(weekly)];
    return heir ? { ...weekly, ...heir } : [];
  });
  const handedOver = chosen.reduce((sum, { weeks, missed }) => sum + weeks - missed, 0);
  const left = futureSessions - handedOver;
  const outcome = [
    handedOver > 0 && t('coachPage.leaving.handedOver', { count: handedOver }),
    (left > 0 || handedOver === 0) && t('coaches.sessionsFreed', { count: left }),
    left > 0 && t('coachPage.leaving.offered'),
  ];

  async function close(): Promise<void> {
    if (chosen.length === 0 || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      icon="user-remove"
      hue="red"
      title={title}
      tall={series.length > 2}
      onClose={close}
      footer={
        <>
          <Notice kind="error" text={error} />
          {query.data && (
            <Text variant="caption" align="center" aria-live="polite">
              {outcome.filter(Boolean).join(' ')}
            </Text>
          )}
          <OnlineButton
            variant="danger"
            label={confirmLabel}
            busy={busy}
            disabled={!query.data}
            onPress={() =>
              run(chosen.map(({ seriesId, gymId, id }) => ({ seriesId, gymId, coachId: id })))
            }
          />
        </>
      }
    >
      {!!text && <Text>{text}</Text>}
      <Loaded query={query} cards={1}>
        {() => series.length > 0 && <SectionTitle title={t('coachPage.leaving.choose')} />}
      </Loaded>
      {series.map((weekly) => (
        <SuccessorCard
          key={keyOf(weekly)}
          weekly={weekly}
          leaverId={coachId}
          value={heirs[keyOf(weekly)]}
          onChange={(heir) => setHeirs({ ...heirs, [keyOf(weekly)]: heir })}
        />
      ))}
    </Sheet>
  );
}
