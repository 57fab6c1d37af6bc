import type { Session } from '@inhopp/contract/sessions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, ListCard, ListRow, SectionTitle, TextLink } from '@/components/common';
import { StatusPill } from '@/components/features/schedule/StatusPill';
import { useOpenSession } from '@/hooks/navigation/useOpenSession';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { capitalised } from '@/utils/dateWords';
import { dotted } from '@/utils/dotted';

const few = 5;

export function ComingSessions({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const describe = useSessionWords();
  const open = useOpenSession();
  const [all, setAll] = useState(false);
  const count = sessions.length;

  const rows = (all ? sessions : sessions.slice(0, few)).map((session) => {
    const { concept, when, gymName } = describe(session);
    return (
      <ListRow
        key={session.id}
        bold
        icon={concept.icon}
        hue={concept.color}
        title={capitalised(when)}
        detail={dotted(concept.name, gymName)}
        trailing={<StatusPill status={session.status} />}
        onPress={() => open(session)}
      />
    );
  });

  return (
    <>
      <SectionTitle
        title={t('coachPage.columns.coming')}
        detail={t('coachPage.sessions', { count })}
      />
      {count > 0 ? (
        <ListCard>
          {rows}
          {rows.length < count && (
            <TextLink
              icon="chevron-down"
              label={t('coachPage.coming.showAll', { count })}
              onPress={() => setAll(true)}
            />
          )}
        </ListCard>
      ) : (
        <Card>
          <Caption>{t('coachPage.coming.none')}</Caption>
        </Card>
      )}
    </>
  );
}
