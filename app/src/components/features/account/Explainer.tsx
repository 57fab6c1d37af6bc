import type { ReactElement } from 'react';
import { type GlyphName, IconCircle, Stack, Text } from '@/components/common';
import type { Hue } from '@/theme';

interface Props {
  icon: GlyphName;
  hue: Hue;
  title: string;
  text: string;
}

/** Opens an account screen with what it is for. */
export function Explainer({ icon, hue, title, text }: Props): ReactElement {
  return (
    <Stack gap="sm" align="center">
      <IconCircle icon={icon} hue={hue} size="lg" />
      <Text variant="heading" heading={2} align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {text}
      </Text>
    </Stack>
  );
}
