import type { DateRange } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, Row, Tappable, Text } from '@/components/common';
import { usePeriodName } from '@/hooks/hours/usePeriodName';
import { useToday } from '@/hooks/time/useNow';
import { radii, row, sizes, spacing } from '@/theme';
import { stepPeriod } from '@/utils/hours';
import { PeriodSheet } from './PeriodSheet';

interface Props {
  period: DateRange;
  onChange: (period: DateRange) => void;
}

/** Steps from month to month. Its name opens the choice of any period. */
export function PeriodStepper({ period, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const name = usePeriodName(period);
  const [choosing, setChoosing] = useState(false);

  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        label={t('hours.period.previous')}
        onPress={() => onChange(stepPeriod(period, -1))}
      />
      <Tappable
        aria-label={`${name}. ${t('hours.period.title')}`}
        onPress={() => setChoosing(true)}
        style={styles.name}
      >
        <Text variant="heading" align="center" aria-live="polite">
          {name}
        </Text>
        <Icon name="chevron-down" size="sm" tone="muted" />
      </Tappable>
      <IconButton
        icon="chevron-right"
        label={t('hours.period.next')}
        plain={period.to >= today}
        disabled={period.to >= today}
        onPress={() => onChange(stepPeriod(period, 1))}
      />
      {choosing && (
        <PeriodSheet period={period} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Wide enough for any month, so that the arrows stay under the pointer.
  name: {
    ...row(spacing.xxs),
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: 3 * sizes.button,
    minHeight: sizes.touch,
    borderRadius: radii.sm,
  },
});
