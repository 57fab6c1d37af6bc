import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, Pressable, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/layout/useBottomInset';
import { useEntrance } from '@/hooks/layout/useEntrance';
import { useNarrowLayout, useWideLayout } from '@/hooks/layout/useWideLayout';
import { spacing, type Hue } from '@/theme';
import { Caption } from '../Caption';
import { FormScroll } from '../FormScroll';
import type { GlyphName } from '../Icon';
import { IconButton } from '../IconButton';
import { IconCircle } from '../IconCircle';
import { KeyboardSafe } from '../KeyboardSafe';
import { Row, Stack } from '../Stack';
import { Title } from '../Text';
import { Layer } from './Layer';
import { styles } from './styles';
import { useSwipeDown } from './useSwipeDown';
import { useToastPlace } from './useToastPlace';

interface Props {
  visible?: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  icon?: GlyphName;
  hue?: Hue;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** Turn off for content that scrolls by itself. */
  scroll?: boolean;
  /** Keeps its full height, so that it does not jump as a search narrows. */
  tall?: boolean;
  children?: ReactNode;
}

function Panel({
  onClose,
  title,
  subtitle,
  icon,
  hue,
  footer,
  scroll = true,
  tall,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const narrow = useNarrowLayout();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const { opacity, transform } = useEntrance(spacing.xxl);
  const swipe = useSwipeDown(onClose);
  const onLayoutOf = useToastPlace({ top, bottom, centred: wide });

  // A field behind the sheet gives up the keyboard, while one inside may ask for it.
  const [fieldBehind] = useState(
    () => Platform.OS !== 'web' && TextInput.State.currentlyFocusedInput(),
  );
  useEffect(() => {
    if (fieldBehind) fieldBehind.blur();
  }, [fieldBehind]);

  return (
    <KeyboardSafe>
      <Animated.View
        onLayout={onLayoutOf('stage')}
        style={[styles.stage, wide && styles.centred, { marginTop: top, transform }]}
      >
        <Animated.View
          tabIndex={-1}
          onLayout={onLayoutOf('panel')}
          style={[
            styles.panel,
            wide ? styles.dialog : { paddingBottom: bottom },
            tall && styles.tall,
            swipe.style,
          ]}
        >
          <View {...(!wide && swipe.handlers)} style={styles.header}>
            {!wide && <View style={styles.grabber} />}
            <Row>
              {icon && !narrow && <IconCircle icon={icon} hue={hue} />}
              <Stack gap="none" grow>
                <Title>{title}</Title>
                <Caption numberOfLines={2}>{subtitle}</Caption>
              </Stack>
              <IconButton
                plain
                hue="grey"
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
          </View>
          {scroll ? (
            <FormScroll
              tabIndex={0}
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </FormScroll>
          ) : (
            <View style={[styles.content, styles.fitted]}>{children}</View>
          )}
          {!!footer && (
            <View onLayout={onLayoutOf('footer')} style={[styles.footer, tall && styles.underList]}>
              {footer}
            </View>
          )}
        </Animated.View>
      </Animated.View>
      {/* Last in the tree, so that the focus starts in the panel. */}
      <Animated.View aria-hidden style={[styles.scrim, { opacity }]}>
        <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.tall} />
      </Animated.View>
    </KeyboardSafe>
  );
}

/** A bottom sheet, which becomes a centred dialog on a wide screen. */
export function Sheet({ visible = true, ...panel }: Props): ReactElement | null {
  if (!visible) return null;

  return (
    <Layer label={panel.title} onClose={() => panel.onClose()}>
      <Panel {...panel} />
    </Layer>
  );
}
