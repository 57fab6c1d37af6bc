import type { Session } from '@inhopp/contract/sessions';
import type { WhoWasAsked as Asked } from '@inhopp/contract/swaps';
import { partition } from 'es-toolkit/array/partition';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Caption,
  Card,
  Divider,
  Pill,
  Row,
  Stack,
  Text,
  TextLink,
} from '@/components/common';
import { CallAndText } from '@/components/features/directory/CallAndText';
import { Loaded } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import { useResource } from '@/store/loader';
import { whoWasAsked } from '@/store/swaps';
import { dotted } from '@/utils/dotted';

type Coach = Asked['coaches'][number];

const initialCount = 6;

const saidNo = ({ answer }: Coach): boolean => answer === 'declined' || answer === 'taken_off';

function AskedRow({ coach }: { coach: Coach }): ReactElement {
  const { t } = useTranslation();
  const { userId, answer, reachable, phone } = coach;
  const name = useDirectory().personName(userId);
  const narrow = useNarrowLayout();

  return (
    <Row gap="sm" role="group" aria-label={name}>
      {!narrow && <Avatar id={userId} name={name} />}
      {saidNo(coach) ? (
        <Row gap="xs" justify="between" wrap grow>
          <Text>{name}</Text>
          <Pill label={t('swap.answer.declined')} />
        </Row>
      ) : (
        <Stack gap="none" grow>
          <Text>{name}</Text>
          <Caption>
            {answer ? t('swap.answer.seen') : reachable && t('swap.answer.notified')}
          </Caption>
          <Caption tone="red">{!reachable && t('swap.answer.unreachable')}</Caption>
        </Stack>
      )}
      <CallAndText id={userId} name={name} phone={phone} />
    </Row>
  );
}

function Answers({ session, askedAt, coaches }: Asked & { session: Session }): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const now = useNow();
  const { timezone } = useDirectory().gym(session.gymId);
  const [unfolded, setUnfolded] = useState(false);
  const [noes, waiting] = partition(coaches, saidNo);
  const count = coaches.filter(({ answer }) => answer !== 'taken_off').length;
  // The link takes as much room as one more name.
  const folded = !unfolded && coaches.length > initialCount + 1;
  const shown = [...waiting, ...noes].slice(0, folded ? initialCount : undefined);
  const summary = askedAt
    ? dotted(
        count > 0 && words.moment(askedAt, timezone, now),
        noes.length > 0 && t('swap.noes', { count: noes.length }),
      )
    : t('swap.notAskedHint');

  // An offer stands while the colleague is unable, and no admin is alerted to it.
  if (session.swap?.inReturnId && coaches.length === 0)
    return <Text variant="strong">{t('swap.tradeStalled')}</Text>;

  return (
    <>
      <Stack gap="none">
        <Text variant="strong">{askedAt ? t('swap.asked', { count }) : t('swap.notAsked')}</Text>
        <Caption>{summary}</Caption>
        <Caption>{!!askedAt && count > 0 && waiting.length === 0 && t('swap.nobodyLeft')}</Caption>
      </Stack>
      {shown.length > 0 && (
        <Card padding="list" gap="sm">
          {shown.map((coach) => (
            <Stack key={coach.userId} gap="sm">
              {coach === noes[0] && waiting.length > 0 && <Divider />}
              <AskedRow coach={coach} />
            </Stack>
          ))}
          {folded && (
            <TextLink
              icon="chevron-down"
              label={t('swap.showAll', { count: coaches.length })}
              onPress={() => setUnfolded(true)}
            />
          )}
        </Card>
      )}
    </>
  );
}

/** For a gap's requester and admins: who was asked, what came of it, and how to reach them. */
export function WhoWasAsked({ session }: { session: Session }): ReactElement {
  const query = useResource(whoWasAsked, session.id);
  // What is cached may be from before the request.
  const data = session.swap && !query.data?.askedAt ? undefined : query.data;

  return (
    <Loaded query={{ ...query, data }} cards={1}>
      {(asked) => <Answers session={session} {...asked} />}
    </Loaded>
  );
}
