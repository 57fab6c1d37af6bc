import type { Session } from '@inhopp/contract/sessions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Icon, IconCircle, Row, Stack, Text } from '@/components/common';
import { useOpenings } from '@/hooks/useOpenings';
import { useSessionWords } from '@/hooks/useSessionWords';
import { useResource } from '@/store/loader';
import { myRequests } from '@/store/openings';

const mostCounted = 99;

/** Leads to what I can take or, when there is nothing, to my open requests. */
export function OpeningsCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wordsOf = useSessionWords();
  const openings = useOpenings().data ?? [];
  const requests = useResource(myRequests).data ?? [];
  const first: Session | undefined = openings[0]?.session ?? requests[0];
  if (!first) return null;

  const { concept, when } = wordsOf(first);
  const count = openings.length;
  const hue = count > 0 ? 'green' : 'orange';
  const title =
    count > 0
      ? t('openings.count', { count, shown: count > mostCounted ? `${mostCounted}+` : count })
      : t('openings.requestCount', { count: requests.length });

  return (
    <Card animated compact tint={hue} onPress={() => navigation.navigate('Openings')}>
      <Row>
        <IconCircle icon={count > 0 ? 'take' : 'swap'} hue={hue} ground="white" />
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          <Caption>{t('openings.next', { concept: concept.name, when })}</Caption>
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}
