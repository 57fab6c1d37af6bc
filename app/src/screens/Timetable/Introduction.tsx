import type { ReactElement } from 'react';
import { Stack, Text, Title } from '@/components/common';

export function Introduction({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Stack gap="xxs">
      <Title>{title}</Title>
      <Text tone="muted">{text}</Text>
    </Stack>
  );
}
