import type { Cover } from '@inhopp/contract/swaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Divider, Notice, Row, Stack, Text, TextLink } from '@/components/common';
import { SessionRow } from '@/components/features/schedule/SessionRow';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useOnline } from '@/hooks/common/useOnline';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { wouldBeAsked } from '@/utils/sessionRules';

interface Props {
  cover: Cover;
  onAssign: (suggestedId?: string) => void;
}

const maxSuggested = 3;

/** A session that needs a coach, with who is free for it or why nobody is. */
export function CoverRow({
  cover: { session, candidates, whyNobody },
  onAssign,
}: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { personName } = useDirectory();
  const { concept, when } = useSessionWords()(session);
  const free = candidates.filter(wouldBeAsked);

  const footer = (
    <Stack gap="none">
      <Divider />
      <Row gap="sm">
        <Text variant="control" tone={whyNobody ? 'red' : 'green'} bold grow>
          {t('attention.free', { count: free.length })}
        </Text>
        <TextLink
          label={t('manage.assignCoach')}
          aria-label={`${t('manage.assignCoach')}: ${concept.name}, ${when}`}
          disabled={!online}
          onPress={() => onAssign()}
        />
      </Row>
      {whyNobody && (
        <Notice kind="neutral" text={t(`attention.why.${whyNobody}`, { concept: concept.name })} />
      )}
      <Row gap="xs" wrap>
        {free.slice(0, maxSuggested).map(({ userId, atGymUntil, atGymFrom }) => {
          const name = personName(userId);
          return (
            <Chip
              key={userId}
              icon="add"
              label={(atGymUntil ?? atGymFrom) ? t('attention.atGym', { name }) : name}
              disabled={!online}
              onPress={() => onAssign(userId)}
            />
          );
        })}
      </Row>
    </Stack>
  );

  return <SessionRow session={session} showGym footer={footer} />;
}
