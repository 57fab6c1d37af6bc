import type { ComponentProps, ReactElement } from 'react';
import { Caption } from './Caption';
import { IconCircle } from './IconCircle';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props extends ComponentProps<typeof IconCircle> {
  title: string;
  detail?: string;
}

/** Opens a card of fields with what they are for. */
export function CardTitle({ title, detail, ...circle }: Props): ReactElement {
  return (
    <Row>
      <IconCircle {...circle} />
      <Stack gap="none" grow>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        <Caption>{detail}</Caption>
      </Stack>
    </Row>
  );
}
