import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/hooks/layout/useReducedMotion';
import { useScreenFocused } from '@/hooks/navigation/useScreenFocused';
import { colors, hues, motion, radii, sizes, spacing } from '@/theme';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Row, Stack } from './Stack';

/** One at the end of a list can stay for good, and would keep a browser busy even while covered. */
function Spinner(): ReactElement | false {
  return useScreenFocused() && <ActivityIndicator aria-hidden color={hues.blue.fill} />;
}

function Skeleton({ cards }: { cards: number }): ReactElement {
  const seen = useScreenFocused();
  const still = useReducedMotion() || !seen;
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return;
    const fades = [0.5, 1].map((toValue) => Animated.timing(opacity, { ...motion.pulse, toValue }));
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View style={[styles.cards, { opacity }]}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row>
            <IconCircle hue="grey" />
            <Stack gap="sm" grow>
              <View style={[styles.line, styles.short]} />
              <View style={styles.line} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

/** The outlines of the cards to come, or a spinner where no cards are expected. */
export function Loading({
  cards = 3,
  spinner,
}: {
  cards?: number;
  spinner?: boolean;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={spinner && styles.spinner}
    >
      {spinner ? <Spinner /> : <Skeleton cards={cards} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.list },
  line: { width: '75%', height: sizes.bar, borderRadius: radii.xs, backgroundColor: colors.well },
  short: { width: '40%' },
  spinner: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
});
