import type { SwapCard } from '@inhopp/contract/swaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockBar, Caption, Pill, Row, Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useMe } from '@/store/signIn';
import { sortedByName } from '@/utils/lists';

const maxTags = 12;

function Tags({ userIds }: { userIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { personName } = useDirectory();
  const others = userIds.filter((id) => id !== me.id).map((id) => ({ id, name: personName(id) }));
  const untold = others.length - maxTags;
  if (userIds.length === 0) return <Caption>{t('chat.swap.nobodyTagged')}</Caption>;

  return (
    <Row wrap gap="xs">
      {userIds.includes(me.id) && <Pill solid hue="blue" label={`@${t('common.you')}`} />}
      {sortedByName(others.slice(0, maxTags)).map(({ id, name }) => (
        <Pill key={id} hue="blue" label={`@${name}`} />
      ))}
      {untold > 0 && <Pill label={t('chat.swap.moreTagged', { count: untold })} />}
    </Row>
  );
}

/** Who asks, whom they ask, and the plan that comes with the session. */
export function Ask({ swap }: { swap: SwapCard }): ReactElement {
  const { requesterId, note, taggedUserIds, plan } = swap;
  const { t } = useTranslation();
  const requester = useDirectory().personName(requesterId);

  return (
    <>
      <Text>
        <Text bold>{note ? `${requester}:` : requester}</Text>{' '}
        {note || t(swap.inReturnId ? 'chat.swap.offers' : 'chat.swap.asks')}
      </Text>
      <Tags userIds={taggedUserIds} />
      {plan && (
        <>
          <BlockBar minutes={plan.blockMinutes} />
          <Caption>
            {t('chat.swap.withPlan')} <Text bold>{plan.title}</Text>
          </Caption>
        </>
      )}
    </>
  );
}
