import type { ComponentProps, ReactElement } from 'react';
import { IconCircle } from './IconCircle';
import { Row } from './Stack';
import { Text } from './Text';

interface Props extends Pick<ComponentProps<typeof IconCircle>, 'icon' | 'hue' | 'size'> {
  text: string;
  /** Follows the text, or moves under it in one piece. */
  more?: string;
}

/** A line such as a time or a place, after its icon. */
export function Fact({ text, more, ...circle }: Props): ReactElement {
  return (
    <Row>
      <IconCircle {...circle} />
      <Row gap="none" wrap grow>
        <Text variant="medium">{more ? `${text}\u00a0· ` : text}</Text>
        {!!more && <Text variant="medium">{more}</Text>}
      </Row>
    </Row>
  );
}
