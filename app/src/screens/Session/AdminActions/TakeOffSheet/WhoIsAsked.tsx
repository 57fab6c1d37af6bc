import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Text } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useResource } from '@/store/loader';
import { useMe } from '@/store/signIn';
import { candidates } from '@/store/swaps';
import { CandidateList } from '../../CandidateList';
import { wouldBeAsked } from '@/utils/sessionRules';

export function WhoIsAsked({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useDirectory().gym(session.gymId);
  const me = useMe();
  const query = useResource(candidates, session.id);
  const present = query.data?.filter(
    (candidate) => wouldBeAsked(candidate) && candidate.userId !== me.id,
  );

  return (
    <Loaded query={{ ...query, data: present }} cards={1}>
      {(asked) =>
        asked.length === 0 ? (
          <Notice kind="warning" title={t('manage.nobody')} text={t('manage.nobodyHint')} />
        ) : (
          <Card tint="grey">
            <Text variant="strong">{t('manage.asked', { count: asked.length })}</Text>
            <CandidateList candidates={asked} zone={timezone} />
          </Card>
        )
      }
    </Loaded>
  );
}
