import type { SwapCard } from '@inhopp/contract/swaps';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption, type GlyphName, Icon, Row, Tappable, Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { hues, radii, sizes, spacing } from '@/theme';
import { capitalised } from '@/utils/dateWords';

const icons = {
  taken: 'check-circle',
  traded: 'check-circle',
  assigned: 'user-check',
  withdrawn: 'undo',
  admin_withdrew: 'undo',
  trade_declined: 'undo',
  trade_lapsed: 'undo',
  unassigned: 'user-remove',
  cancelled: 'calendar-close',
  expired: 'hourglass',
  otherGym: 'swap',
  otherConcept: 'swap',
  othersChosen: 'swap',
  declined: 'swap',
  busy: 'swap',
} satisfies Record<string, GlyphName>;

export type Outcome = keyof typeof icons;

interface Props {
  swap: SwapCard;
  outcome: Outcome;
  onPress?: () => void;
  /** Controls, at its end. */
  children: ReactNode;
}

/** A request that is settled, or that I can do nothing about. */
export function SwapLine({ swap, outcome, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const { concept, gymName, when } = useSessionWords()(swap.session);
  const { tint, edge } = hues[swap.takenBy ? 'green' : 'grey'];
  const names = {
    name: personName(swap.takenBy),
    requester: personName(swap.requesterId),
    gym: gymName,
    concept: concept.name,
  };
  const line = (
    <>
      <Icon name={icons[outcome]} size="sm" color={edge} />
      <Caption color={edge} grow>
        {`${capitalised(when)} · `}
        <Text bold>{t(`chat.swap.${outcome}`, names)}</Text>
      </Caption>
    </>
  );

  return (
    <Row gap="none" style={[styles.frame, { backgroundColor: tint }]}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.line}>
          {line}
        </Tappable>
      ) : (
        <Row style={styles.line}>{line}</Row>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.list,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
