import type { Block } from '@inhopp/contract/planContent';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';
import { Stack, Text } from '@/components/common';
import type { PlanClock } from '@/hooks/lead/usePlanClock';
import { announce } from '@/services/announce';
import { colors, darkColors } from '@/theme';
import { countdownText, minuteMs } from '@/utils/stopwatch';

interface Props {
  /** None once the plan is finished. */
  block: Block | undefined;
  clock: PlanClock;
  color: string;
  /** The room to fill. */
  width: number;
  height: number;
}

/** The width of an average character in the heading font, as a share of its size. */
const characterWidth = 0.56;
const smallestTitle = 22;
const twoLinesFrom = 140;
const leading = 1.15;

const sized = (fontSize: number): TextStyle => ({ fontSize, lineHeight: fontSize * leading });

/** The block's title and the time left of it, as large as the screen allows. */
export function Countdown({ block, clock, color, width, height }: Props): ReactElement {
  const { t } = useTranslation();
  const title = block?.title ?? t('lead.finished');
  const paused = clock.state === 'paused';
  const fitting = (characters: number): number => width / (characters * characterWidth);
  // Sized for the block's whole length, so that the digits do not grow as it runs out.
  const digits = Math.max(5, countdownText((block?.minutes ?? 0) * minuteMs).length);
  const longestWord = Math.max(...title.split(' ').map((word) => word.length));
  const titleSize = Math.max(
    smallestTitle,
    Math.min(height * 0.22, fitting(longestWord), fitting(title.length / 1.6)),
  );
  const mostLines = height < twoLinesFrom ? 1 : 2;
  const lines = titleSize > fitting(title.length) ? mostLines : 1;

  useEffect(() => announce(title), [title]);

  return (
    <Stack gap="none">
      <Text
        heading={1}
        aria-live="polite"
        variant="brand"
        color={color}
        numberOfLines={mostLines}
        allowFontScaling={false}
        style={sized(titleSize)}
      >
        {title}
      </Text>
      <Text
        role="timer"
        variant="brand"
        color={paused ? darkColors.muted : colors.inverse}
        numberOfLines={1}
        allowFontScaling={false}
        style={sized(Math.min(height / leading - lines * titleSize, fitting(digits)))}
      >
        {countdownText(clock.leftOfBlock)}
      </Text>
    </Stack>
  );
}
