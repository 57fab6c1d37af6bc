import type { Concept, Gym } from '@inhopp/contract/directory';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ListCard, ListRow, SectionTitle, TextLink } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { directory } from '@/store/directory';
import { useResource } from '@/store/loader';
import { zoneName } from '@/utils/timeZones';
import { ConceptSheet } from './ConceptSheet';
import { GymSheet } from './GymSheet';

type OpenSheet = { kind: 'gym'; gym?: Gym } | { kind: 'concept'; concept?: Concept };

export function GymsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useResource(directory);
  const { gyms, adminGyms, concepts } = useDirectory();
  const otherGyms = gyms.filter((gym) => !adminGyms.includes(gym));
  const [sheet, open] = useState<OpenSheet>();
  const close = (): void => open(undefined);

  return (
    <Page onRefresh={query.refresh}>
      <Loaded query={query}>
        {() => (
          <>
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
                  detail={zoneName(gym.timezone)}
                  onPress={() => open({ kind: 'gym', gym })}
                />
              ))}
              {otherGyms.map(({ id, name }) => (
                <ListRow
                  key={id}
                  icon="gym"
                  hue="grey"
                  title={name}
                  detail={t('gyms.otherAdmins')}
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
            {concepts.length > 0 && (
              <ListCard animated>
                {concepts.map((concept) => (
                  <ListRow
                    key={concept.id}
                    icon={concept.icon}
                    hue={concept.color}
                    title={concept.name}
                    onPress={() => open({ kind: 'concept', concept })}
                  />
                ))}
              </ListCard>
            )}
            <Caption>{t('gyms.conceptsHint')}</Caption>
          </>
        )}
      </Loaded>
      {sheet?.kind === 'gym' && <GymSheet gym={sheet.gym} onClose={close} />}
      {sheet?.kind === 'concept' && <ConceptSheet concept={sheet.concept} onClose={close} />}
    </Page>
  );
}
