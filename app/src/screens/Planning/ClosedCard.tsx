import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption, Card, Icon, IconCircle, Row, Stack, Text } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useRunsGym } from '@/store/signIn';
import { hues, radii } from '@/theme';
import type { ClosedAt } from '@/utils/planningWeek';
import { ReopenSheet } from './ReopenSheet';

interface Props {
  closed: ClosedAt;
  /** For a column of the week board. */
  compact?: boolean;
}

/** Heads a day on which the gym is closed. An admin presses it to reopen the day. */
export function ClosedCard({ closed: { gymId, date, reason }, compact }: Props): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useRunsGym(gymId);
  const [reopening, setReopening] = useState(false);
  const period = { from: date, to: date };
  const action = t('closeDays.reopenNamed', { days: useDateWords().daySpan(period) });

  return (
    <>
      <Card
        tint="purple"
        style={compact && styles.onBoard}
        compact={!compact}
        padding={compact ? 'sm' : 'md'}
        aria-label={[t('closeDays.isClosed'), reason, action].filter(Boolean).join(', ')}
        onPress={isAdmin ? () => setReopening(true) : undefined}
      >
        <Row>
          {!compact && <IconCircle icon="lock" hue="purple" ground="white" />}
          <Stack gap="none" grow>
            <Row gap="xs">
              {compact && <Icon name="lock" size="xs" tone="purple" />}
              <Text variant="strong">{t('closeDays.isClosed')}</Text>
            </Row>
            <Caption color={hues.purple.edge}>{reason}</Caption>
          </Stack>
          {isAdmin && !compact && <Icon name="chevron-right" tone="purple" />}
        </Row>
      </Card>
      {reopening && (
        <ReopenSheet gymId={gymId} period={period} onClose={() => setReopening(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ onBoard: { borderRadius: radii.md } });
