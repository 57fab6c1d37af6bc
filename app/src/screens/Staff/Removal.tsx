import type { Concept, Gym } from '@inhopp/contract/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/common';
import { OnlineRow } from '@/components/features/frame/OnlineRow';
import { useAction } from '@/hooks/forms/useAction';
import { confirm, toast } from '@/store/feedback';
import { chainUsage, deleteConcept, deleteGym, setRetired } from '@/store/gyms';
import { useResource } from '@/store/loader';
import { useMe } from '@/store/signIn';

interface Props {
  onDone: () => void;
}

interface DeleteProps extends Props {
  kind: 'gym' | 'concept';
  record: Gym | Concept;
}

function DeleteRow({ kind, record: { id, name }, onDone }: DeleteProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useAction(async () => {
    await { gym: deleteGym, concept: deleteConcept }[kind](id);
    toast.success(t('gyms.deletion.done', { name }));
    onDone();
  });

  async function ask(): Promise<void> {
    const confirmed = await confirm({
      title: t('gyms.deletion.title', { name }),
      text: t(`gyms.deletion.${kind}.text`),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) await deletion.run();
  }

  return (
    <OnlineRow
      icon="delete"
      hue="red"
      tone="red"
      title={t(`gyms.deletion.${kind}.action`)}
      chevron={false}
      busy={deletion.busy}
      onPress={ask}
    />
  );
}

export function GymRemoval({ gym, onDone }: Props & { gym: Gym }): ReactElement | null {
  const { t } = useTranslation();
  const { data: usage } = useResource(chainUsage);
  const { adminGymIds } = useMe();

  if (!usage) return null;
  if (!usage.unusedGymIds.includes(gym.id)) return <Caption>{t('refusals.gym_in_use')}</Caption>;
  if (adminGymIds.length === 1) return <Caption>{t('refusals.only_gym')}</Caption>;
  return <DeleteRow kind="gym" record={gym} onDone={onDone} />;
}

/** An unused concept is deleted. A used one is retired, which can be undone. */
export function ConceptRemoval({
  concept,
  onDone,
}: Props & { concept: Concept }): ReactElement | null {
  const { t } = useTranslation();
  const { data: usage } = useResource(chainUsage);
  const { id, name, retired } = concept;
  const step = retired ? 'bringBack' : 'retire';
  const retirement = useAction(async () => {
    await setRetired(id, !retired);
    toast.success(t(`gyms.${step}.done`, { name }));
    onDone();
  });

  if (!usage) return null;
  if (!retired && usage.unusedConceptIds.includes(id))
    return <DeleteRow kind="concept" record={concept} onDone={onDone} />;
  return (
    <OnlineRow
      icon={retired ? 'undo' : 'eye-off'}
      hue={retired ? 'green' : 'grey'}
      title={t(`gyms.${step}.action`)}
      detail={t(`gyms.${step}.detail`)}
      chevron={false}
      busy={retirement.busy}
      onPress={retirement.run}
    />
  );
}
