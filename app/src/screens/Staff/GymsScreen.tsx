import type { Concept, Gym } from '@inhopp/contract/directory';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ListCard, ListRow, SectionTitle, TextLink } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { OnlineRow } from '@/components/features/frame/OnlineRow';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useConfirmedAction } from '@/hooks/forms/useConfirmedAction';
import { zoneName } from '@/i18n/zoneName';
import { directory } from '@/store/directory';
import { toast } from '@/store/feedback';
import { chainUsage, renameChain, takeOverGym } from '@/store/gyms';
import { useResource } from '@/store/loader';
import { ConceptSheet } from './ConceptSheet';
import { GymSheet } from './GymSheet';
import { RenameSheet } from './RenameSheet';

type OpenSheet =
  { kind: 'chain' } | { kind: 'gym'; gym?: Gym } | { kind: 'concept'; concept?: Concept };

function OtherGymRow({
  gym: { id, name },
  hasAdmin,
}: {
  gym: Gym;
  hasAdmin: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const takeOver = useConfirmedAction(
    () => ({
      title: t('gyms.takeOver.title', { name }),
      text: t('gyms.takeOver.text'),
      confirmLabel: t('gyms.takeOver.confirm'),
    }),
    async () => {
      await takeOverGym(id);
      toast.success(t('gyms.takeOver.done', { name }));
    },
  );

  if (hasAdmin)
    return <ListRow icon="gym" hue="grey" title={name} detail={t('gyms.otherAdmins')} />;
  return (
    <OnlineRow
      icon="gym"
      hue="yellow"
      title={name}
      detail={t('gyms.takeOver.detail')}
      busy={takeOver.busy}
      onPress={takeOver.run}
    />
  );
}

export function GymsScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const query = useResource(directory);
  const usage = useResource(chainUsage);
  const { chainName, gyms, adminGyms, concepts, retiredConcepts } = useDirectory();
  const otherGyms = gyms.filter((gym) => !adminGyms.includes(gym));
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);

  function open(next: OpenSheet): void {
    // Any message or session can put a gym or concept in use, so ask again before offering Delete.
    chainUsage.invalidate();
    setSheet(next);
  }

  const conceptRow = (concept: Concept): ReactElement => (
    <ListRow
      key={concept.id}
      icon={concept.icon}
      hue={concept.retired ? 'grey' : concept.color}
      title={concept.name}
      onPress={() => open({ kind: 'concept', concept })}
    />
  );

  return (
    <Page onRefresh={query.refresh}>
      <Loaded query={query}>
        {() => (
          <>
            <ListCard animated>
              <ListRow
                bold
                icon="team"
                hue="blue"
                title={chainName}
                detail={t('gyms.chain')}
                onPress={() => setSheet({ kind: 'chain' })}
              />
            </ListCard>

            <SectionTitle
              title={t('gyms.gyms')}
              action={
                <TextLink
                  icon="add"
                  label={t('gyms.addGym')}
                  onPress={() => open({ kind: 'gym' })}
                />
              }
            />
            <ListCard animated>
              {adminGyms.map((gym) => (
                <ListRow
                  key={gym.id}
                  icon="gym"
                  hue="teal"
                  title={gym.name}
                  detail={zoneName(gym.timezone, i18n.language)}
                  onPress={() => open({ kind: 'gym', gym })}
                />
              ))}
              {otherGyms.map((gym) => (
                <OtherGymRow
                  key={gym.id}
                  gym={gym}
                  hasAdmin={!usage.data?.gymIdsWithoutAdmin.includes(gym.id)}
                />
              ))}
            </ListCard>

            <SectionTitle
              title={t('gyms.concepts')}
              action={
                <TextLink
                  icon="add"
                  label={t('gyms.addConcept')}
                  onPress={() => open({ kind: 'concept' })}
                />
              }
            />
            {concepts.length > 0 && <ListCard animated>{concepts.map(conceptRow)}</ListCard>}
            <Caption>{t('gyms.conceptsHint')}</Caption>
            {retiredConcepts.length > 0 && (
              <>
                <SectionTitle title={t('gyms.retired')} />
                <ListCard animated>{retiredConcepts.map(conceptRow)}</ListCard>
              </>
            )}
          </>
        )}
      </Loaded>
      {sheet?.kind === 'chain' && (
        <RenameSheet
          icon="team"
          hue="blue"
          title={t('gyms.renameChain')}
          name={chainName}
          onSave={renameChain}
          onClose={close}
        />
      )}
      {sheet?.kind === 'gym' && <GymSheet gym={sheet.gym} onClose={close} />}
      {sheet?.kind === 'concept' && <ConceptSheet concept={sheet.concept} onClose={close} />}
    </Page>
  );
}
