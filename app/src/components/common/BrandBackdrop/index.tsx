import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/layout/useBottomInset';
import { useKeyboardOpen } from '@/hooks/layout/useKeyboardOpen';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { gradients } from '@/theme';
import { Card } from '../Card';
import { FormScroll } from '../FormScroll';
import { KeyboardSafe } from '../KeyboardSafe';
import { Mark } from '../Mark';
import { Row, Stack } from '../Stack';
import { Text, Title } from '../Text';
import { styles } from './styles';

interface Props {
  /** The card's heading. */
  title?: string;
  /** Stands in the top corner, as the language switch does. */
  corner?: ReactNode;
  children: ReactNode;
}

/** The page of every screen before sign-in: a white card on the gradient. */
export function BrandBackdrop({ title, corner, children }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useWideLayout();
  // The brand gives way to the keyboard, which would otherwise cover the card's button.
  const typing = useKeyboardOpen();
  const insets = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() };

  return (
    <LinearGradient {...gradients.brand} role="main" style={styles.page}>
      <StatusBar style="light" />
      <View style={styles.bubbles}>
        <View style={[styles.bubble, styles.upper]} />
        <View style={[styles.bubble, styles.lower]} />
      </View>
      <KeyboardSafe>
        <FormScroll contentContainerStyle={[insets, wide && styles.centred]}>
          <Stack gap="md" style={styles.column}>
            <Row align="start" justify="between" style={typing && styles.away}>
              <View style={styles.tile}>
                <Mark size="lg" />
              </View>
              {corner}
            </Row>
            <View style={[styles.name, typing && styles.away]}>
              <Text variant="brand" tone="inverse" heading={1}>
                {t('common.appName')}
              </Text>
              <Text variant="lead" tone="inverse">
                {t('common.tagline')}
              </Text>
            </View>
            <Card padding="lg" gap="md">
              {!!title && <Title>{title}</Title>}
              {children}
            </Card>
          </Stack>
        </FormScroll>
      </KeyboardSafe>
    </LinearGradient>
  );
}
