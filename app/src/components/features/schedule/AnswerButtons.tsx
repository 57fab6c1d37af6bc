import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '@/components/common';
import { spacing } from '@/theme';
import { DeclineButton } from './DeclineButton';
import { TakeButton, type TakeProps } from './TakeButton';

interface Props extends Omit<TakeProps, 'aria-label'> {
  /** For the buttons' fuller names, where a list has several. */
  named?: { concept: string; when: string };
  /** One above the other, at the side of a row. */
  stacked?: boolean;
}

/** Take, with Can't make it beside it. */
export function AnswerButtons({ named, stacked, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { sessionId, inReturnId, compact, onSettled } = props;
  const take = (
    <TakeButton
      {...props}
      aria-label={named && t(inReturnId ? 'take.tradeNamed' : 'take.named', named)}
    />
  );
  const decline = (
    <DeclineButton
      sessionIds={[sessionId]}
      isTrade={!!inReturnId}
      compact={compact}
      plain={stacked}
      subject={named && `${named.concept}, ${named.when}`}
      onSettled={onSettled}
    />
  );

  return stacked ? (
    <Stack gap="none" style={styles.stacked}>
      {take}
      {decline}
    </Stack>
  ) : (
    <Row gap="sm" align="start">
      <Stack grow={compact} style={styles.decline}>
        {decline}
      </Stack>
      <Stack grow>{take}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The lower one is as high as a thumb, which is more than its text needs.
  stacked: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  decline: { maxWidth: '55%' },
});
