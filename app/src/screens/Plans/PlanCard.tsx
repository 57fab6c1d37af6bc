import { sum } from 'es-toolkit/math/sum';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockBar, Caption, Card, IconCircle, Pill, Row, Stack, Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useUpdatedText } from '@/hooks/plans/useUpdatedText';
import { dotted } from '@/utils/dotted';

const looks = {
  waiting: { hue: 'blue', icon: 'sync' },
  deleting: { hue: 'grey', icon: 'delete' },
  deletedElsewhere: { hue: 'red', icon: 'warning' },
  refused: { hue: 'red', icon: 'warning' },
  conflict: { hue: 'yellow', icon: 'copy' },
  draft: { hue: 'purple', icon: 'edit' },
} satisfies Record<string, Partial<ComponentProps<typeof Pill>>>;

export type PlanState = keyof typeof looks;

interface Props {
  title: string;
  conceptId: string | null;
  blockMinutes: number[];
  /** Who made it, or who can see it. */
  byline: string;
  updatedAt?: string;
  states?: PlanState[];
  onPress?: () => void;
}

export function PlanCard({
  title,
  conceptId,
  blockMinutes,
  byline,
  updatedAt,
  states = [],
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const concept = useDirectory().concept(conceptId);
  const updatedText = useUpdatedText();
  const narrow = useNarrowLayout();
  const length = t('common.minutes', { count: sum(blockMinutes) });

  return (
    <Card animated onPress={onPress} tint={onPress ? undefined : 'grey'}>
      <Row>
        <IconCircle icon={concept.icon} hue={concept.color} />
        <Stack gap="none" grow>
          <Text variant="heading">{title.trim() || t('plans.untitled')}</Text>
          <Caption>{dotted(conceptId && concept.name, narrow && length)}</Caption>
        </Stack>
        {!narrow && <Pill label={length} />}
      </Row>
      <BlockBar minutes={blockMinutes} />
      <Row align="start">
        <Caption numberOfLines={1} grow>
          {byline}
        </Caption>
        <Caption>{updatedAt && updatedText(updatedAt)}</Caption>
      </Row>
      {states.length > 0 && (
        <Row gap="sm" wrap>
          {states.map((state) => (
            <Pill key={state} {...looks[state]} label={t(`plans.state.${state}`)} />
          ))}
        </Row>
      )}
    </Card>
  );
}
