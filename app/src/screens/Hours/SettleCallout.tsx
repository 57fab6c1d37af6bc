import type { HoursQuery } from '@inhopp/contract/hours';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconCircle, Row, Text } from '@/components/common';
import { useNarrowLayout, useWideLayout } from '@/hooks/layout/useWideLayout';
import { unsettled } from '@/store/hours';
import { useResource } from '@/store/loader';
import { hues } from '@/theme';

export function SettleCallout({ scope }: { scope: HoursQuery }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const narrow = useNarrowLayout();
  const wide = useWideLayout();
  const count = useResource(unsettled, scope).data?.count;
  if (!count) return null;

  return (
    <Card compact tint="orange" onPress={() => navigation.navigate('Settle', scope)}>
      <Row>
        {!narrow && <IconCircle icon="question" hue="orange" size="sm" ground="white" />}
        <Text grow>
          <Text bold>{t('hours.settle.count', { count })}</Text>
          {wide && ` ${t('hours.settle.hint', { count })}`}
        </Text>
        <Text variant="strong" color={hues.blue.edge}>
          {t('hours.settle.action')}
        </Text>
      </Row>
    </Card>
  );
}
