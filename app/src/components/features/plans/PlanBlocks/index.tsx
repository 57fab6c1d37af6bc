import type { Block } from '@inhopp/contract/planContent';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BlockBar,
  Caption,
  Card,
  Divider,
  IconCircle,
  Pill,
  Row,
  Stack,
  Text,
} from '@/components/common';
import { blockHue } from '@/theme';
import { minutesOf, totalOf } from '@/utils/blocks';
import { timeIn } from '@/utils/days';
import { Notes } from '../Notes';
import { styles } from './styles';

interface Props {
  blocks: Block[];
  /** With a session's start and its gym's time zone, each block shows when it begins. */
  start?: string;
  timezone?: string;
}

const minuteMs = 60_000;

export function PlanBlocks({ blocks, start, timezone }: Props): ReactElement {
  const { t } = useTranslation();
  const minutes = minutesOf(blocks);
  const clockTimeOf = (index: number): string | undefined =>
    start &&
    timezone &&
    timeIn(Date.parse(start) + totalOf(minutes.slice(0, index)) * minuteMs, timezone);

  return (
    <Card>
      <BlockBar minutes={minutes} />
      {blocks.map((block, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Stack gap="xxs">
            <Row>
              <IconCircle text={index + 1} hue={blockHue(index)} size="sm" />
              <Stack gap="none" grow>
                <Text variant="strong" heading={3}>
                  {block.title}
                </Text>
                <Caption>{clockTimeOf(index)}</Caption>
              </Stack>
              <Pill label={t('common.minutes', { count: block.minutes })} />
            </Row>
            <Stack style={styles.underTitle}>
              <Notes html={block.notesHtml} />
            </Stack>
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}
