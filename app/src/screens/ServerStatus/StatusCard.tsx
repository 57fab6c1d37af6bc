import type { ReactElement, ReactNode } from 'react';
import {
  Caption,
  Card,
  IconCircle,
  Notice,
  Pill,
  Row,
  Stack,
  Text,
  type GlyphName,
} from '@/components/common';
import { noticeKinds } from '@/components/common/Notice';
import type { Hue } from '@/theme';
import type { Level } from './levels';

interface Props {
  icon: GlyphName;
  hue: Hue;
  title: string;
  detail: string;
  level: Level;
  /** The level in a word or two. */
  state: string;
  /** What to do about it. */
  advice?: string;
  children?: ReactNode;
  action?: ReactNode;
}

export function StatusCard({
  icon,
  hue,
  title,
  detail,
  level,
  state,
  advice,
  children,
  action,
}: Props): ReactElement {
  return (
    <Card animated>
      <Row>
        <IconCircle icon={icon} hue={hue} />
        <Stack gap="none" grow>
          <Row gap="xs" justify="between" wrap>
            <Text variant="heading" heading={2}>
              {title}
            </Text>
            <Pill label={state} hue={noticeKinds[level].hue} />
          </Row>
          <Caption>{detail}</Caption>
        </Stack>
      </Row>
      {children}
      {level === 'warning' || level === 'error' ? (
        <Notice kind={level} text={advice} />
      ) : (
        <Caption>{advice}</Caption>
      )}
      {action}
    </Card>
  );
}
