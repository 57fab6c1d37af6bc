import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type GlyphName, Icon, Row, Tappable, Text, TextLink } from '@/components/common';
import type { PlanClock } from '@/hooks/lead/usePlanClock';
import { colors, darkColors, hues, radii, sizes } from '@/theme';

interface RoundButtonProps {
  icon: GlyphName;
  label: string;
  size?: 'small' | 'skip' | 'play';
  disabled?: boolean;
  onPress: () => void;
}

export function RoundButton({
  icon,
  label,
  size = 'small',
  ...press
}: RoundButtonProps): ReactElement {
  const ink = size === 'play' ? colors.mainText : colors.inverse;
  return (
    <Tappable {...press} aria-label={label} style={[styles.round, styles[size]]}>
      <Icon
        name={icon}
        size={size === 'small' ? 'lg' : 'xl'}
        color={press.disabled ? colors.control : ink}
      />
    </Tappable>
  );
}

export function Paused({ onStartOver }: { onStartOver: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="between">
      <Text variant="subtitle" bold color={hues.yellow.bright}>
        {t('lead.paused')}
      </Text>
      <TextLink
        icon="restart"
        label={t('lead.startOver')}
        color={darkColors.muted}
        onPress={onStartOver}
      />
    </Row>
  );
}

const mainButtons = {
  ready: { icon: 'play', text: 'start' },
  running: { icon: 'pause', text: 'pause' },
  paused: { icon: 'play', text: 'resume' },
  finished: { icon: 'restart', text: 'startOver' },
} as const;

interface Props {
  clock: PlanClock;
  /** Runs at a press of any of them. */
  onPress: () => void;
}

export function Controls({ clock, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, text } = mainButtons[clock.state];
  const pressing = (action: () => void) => (): void => {
    onPress();
    action();
  };

  return (
    <Row gap="none" style={styles.controls}>
      <RoundButton
        size="skip"
        icon="skip-back"
        label={t('lead.previous')}
        disabled={clock.state === 'ready'}
        onPress={pressing(clock.previous)}
      />
      <RoundButton
        size="play"
        icon={icon}
        label={t(`lead.${text}`)}
        onPress={pressing(clock.finished ? clock.reset : clock.startOrPause)}
      />
      <RoundButton
        size="skip"
        icon="skip-forward"
        label={t('lead.next')}
        disabled={clock.finished}
        onPress={pressing(clock.next)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-around' },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: darkColors.control,
  },
  small: { width: sizes.touch, height: sizes.touch },
  skip: { width: sizes.leadControl.skip, height: sizes.leadControl.skip },
  play: {
    width: sizes.leadControl.play,
    height: sizes.leadControl.play,
    borderBottomWidth: sizes.edge,
    borderColor: colors.mainEdge,
    backgroundColor: hues.green.bright,
  },
});
