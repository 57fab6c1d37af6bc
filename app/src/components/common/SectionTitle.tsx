import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Caption } from './Caption';
import { Row } from './Stack';
import { Text, type Tone } from './Text';

interface Props {
  title: string;
  tone?: Tone;
  /** Muted text after the title, such as the date after "Today". */
  detail?: string;
  /** Follows the title, such as a pill. */
  badge?: ReactNode;
  /** Stands at the far end, such as a link. */
  action?: ReactNode;
}

export function SectionTitle({ title, tone, detail, badge, action }: Props): ReactElement {
  return (
    <Row style={styles.section}>
      <Row gap="none" align={badge ? 'center' : 'baseline'} wrap grow style={styles.texts}>
        <Text variant="heading" tone={tone} heading={2} style={styles.title}>
          {title}
        </Text>
        <Caption>{detail}</Caption>
        {badge}
      </Row>
      {!!action && <Row style={styles.action}>{action}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
  title: { maxWidth: '100%' },
  texts: { columnGap: spacing.sm, rowGap: spacing.xxs },
  // The link's touch target reaches into the gaps, so that it does not make the row taller.
  action: { marginVertical: -spacing.list },
});
