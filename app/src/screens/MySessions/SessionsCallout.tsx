import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  Card,
  type GlyphName,
  Icon,
  IconCircle,
  Row,
  Stack,
  Text,
} from '@/components/common';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import type { Hue } from '@/theme';

interface Props {
  icon: GlyphName;
  hue: Hue;
  title: string;
  first: Session;
  onPress: () => void;
}

/** A tinted card that leads to a list of sessions, and names the first of them. */
export function SessionsCallout({ icon, hue, title, first, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { concept, when } = useSessionWords()(first);

  return (
    <Card animated compact tint={hue} onPress={onPress}>
      <Row>
        <IconCircle icon={icon} hue={hue} ground="white" />
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          <Caption>{t('mySessions.openings.next', { concept: concept.name, when })}</Caption>
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}
