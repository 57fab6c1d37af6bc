import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, View } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { hues, motion } from '@/theme';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { Row, Stack } from '../Stack';
import { styles } from './styles';

function Skeleton({ cards }: { cards: number }): ReactElement {
  const still = useReducedMotion();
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
      {spinner ? (
        <ActivityIndicator aria-hidden color={hues.blue.fill} />
      ) : (
        <Skeleton cards={cards} />
      )}
    </View>
  );
}
