import type { Block } from '@inhopp/contract/planContent';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack, Text } from '@/components/common';
import { Notes } from '@/components/features/plans/Notes';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { useBlockSignals } from '@/hooks/lead/useBlockSignals';
import { useFullScreen } from '@/hooks/lead/useFullScreen';
import { usePlanClock } from '@/hooks/lead/usePlanClock';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { useScreenFocused } from '@/hooks/navigation/useScreenFocused';
import { blockHue, darkColors, hues, spacing } from '@/theme';
import { minutesOf } from '@/utils/blocks';
import { timeIn } from '@/utils/days';
import { dotted } from '@/utils/dotted';
import { Controls, Paused, RoundButton } from './Controls';
import { Countdown } from './Countdown';
import { Progress } from './Progress';
import { UpNext } from './UpNext';

interface Props {
  /** The name under which the position is stored. */
  id: string;
  blocks: Block[];
  zone: string;
  /** A rehearsal has none. */
  scheduledStart?: number;
}

const gutter = spacing.md + spacing.xs;
/** Sideways, what the header, the bar and the next block take from the countdown. */
const aroundCountdown = 160;
const oneQuarterOpaque = '40';

/** A plan to lead from, with the phone on the floor two metres away. */
export function LeadView({ id, blocks, zone, scheduledStart }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const focused = useScreenFocused();
  const { width, height } = useWindowDimensions();
  const wide = useWideLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { mayGoDark } = useFullScreen();
  const minutes = minutesOf(blocks);
  const clock = usePlanClock(id, minutes, scheduledStart);
  const signals = useBlockSignals(clock);
  const { index, finished } = clock;
  const block = finished ? undefined : blocks[index];
  const { bright } = hues[finished ? 'green' : blockHue(index)];
  const sideways = width > height;
  const innerWidth = width - left - right - 2 * gutter;
  const innerHeight = height - top - bottom;

  const countdown = (
    <Countdown
      block={block}
      clock={clock}
      color={bright}
      width={sideways ? (innerWidth - spacing.lg) / 2 : innerWidth}
      height={sideways ? innerHeight - aroundCountdown : innerHeight * 0.28}
    />
  );
  const notes = (
    <ScrollView
      key={index}
      tabIndex={0}
      role="region"
      aria-label={t('lead.notes')}
      style={[styles.notes, wide && styles.wideNotes]}
    >
      {block && <Notes size={wide ? 'huge' : 'large'} html={block.notesHtml} />}
    </ScrollView>
  );
  const paused = clock.state === 'paused' && <Paused onStartOver={clock.reset} />;
  const upNext = !finished && <UpNext block={blocks[index + 1]} index={index + 1} />;
  const controls = <Controls clock={clock} onPress={signals.allowSound} />;

  return (
    <View
      role="main"
      style={[
        styles.page,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {focused && <StatusBar hidden style="light" />}
      {focused && Platform.OS === 'web' && <meta name="theme-color" content={darkColors.page} />}
      {clock.justChanged && (
        <View
          style={[
            styles.flash,
            { borderColor: bright, backgroundColor: bright + oneQuarterOpaque },
          ]}
        />
      )}
      <Stack grow gap={sideways ? 'sm' : 'md'} style={styles.content}>
        <Row>
          <RoundButton icon="close" label={t('common.close')} onPress={goBack} />
          <Stack grow gap="none">
            <Text variant="strong" color={darkColors.muted} align="center" numberOfLines={2}>
              {dotted(
                scheduledStart === undefined && t('lead.rehearsal'),
                t('lead.block', { number: index + 1, total: blocks.length }),
                !finished && t('lead.ends', { time: timeIn(clock.endsAt, zone) }),
              )}
            </Text>
            {mayGoDark && clock.state !== 'running' && (
              <Text variant="small" color={hues.yellow.bright} align="center">
                {t('lead.mayGoDark')}
              </Text>
            )}
          </Stack>
          <RoundButton
            icon={signals.signal}
            label={t(`lead.signal.${signals.signal}`)}
            onPress={signals.change}
          />
        </Row>
        <Progress minutes={minutes} position={clock} />
        {sideways ? (
          <Row grow gap="lg" align="stretch">
            <Stack grow gap="none" justify="between">
              {countdown}
              {paused || upNext}
            </Stack>
            <Stack grow gap="sm">
              {notes}
              {controls}
            </Stack>
          </Row>
        ) : (
          <>
            {countdown}
            {paused}
            {notes}
            {upNext}
            {controls}
          </>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.page },
  flash: { ...StyleSheet.absoluteFill, borderWidth: spacing.sm, pointerEvents: 'none' },
  content: { paddingHorizontal: gutter, paddingVertical: spacing.list },
  notes: { flex: 1 },
  wideNotes: { marginTop: spacing.xl },
});
