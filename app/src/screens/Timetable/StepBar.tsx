import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '@/components/common';
import { colors, hues, radii, sizes } from '@/theme';
import { importSteps, type ImportStep } from '@/utils/importSteps';

export function StepBar({ step }: { step: ImportStep }): ReactElement {
  const { t } = useTranslation();
  const current = importSteps.indexOf(step);

  return (
    <Row
      gap="xs"
      align="start"
      accessible
      role="img"
      aria-label={t('setup.step', { number: current + 1, total: importSteps.length })}
    >
      {importSteps.map((name, position) => (
        <Stack key={name} gap="xs" style={styles.step}>
          <View
            style={[
              styles.bar,
              position < current && styles.done,
              position === current && styles.current,
            ]}
          />
          <Text variant="small" tone={position === current ? 'blue' : 'muted'} align="center">
            {t(`timetable.${name}.step`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1 },
  bar: { height: sizes.dot, borderRadius: radii.round, backgroundColor: colors.well },
  done: { backgroundColor: hues.green.bright },
  current: { backgroundColor: hues.blue.bright },
});
