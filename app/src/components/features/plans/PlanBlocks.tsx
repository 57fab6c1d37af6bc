import type { Block } from '@inhopp/contract/planContent';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BlockBar, Card, Divider, IconCircle, Pill, Row, Stack, Text } from '@/components/common';
import { blockHue, sizes } from '@/theme';
import { minutesOf } from '@/utils/blocks';
import { timeIn } from '@/utils/days';
import { startOfBlock } from '@/utils/stopwatch';
import { Notes } from './Notes';

interface Props {
  blocks: Block[];
  /** With a session's start and its gym's time zone, each block shows when it begins. */
  start?: string;
  timezone?: string;
}

export function PlanBlocks({ blocks, start, timezone }: Props): ReactElement {
  const { t } = useTranslation();
  const minutes = minutesOf(blocks);
  const clockTimeOf = (index: number): string | undefined =>
    start && timezone && timeIn(Date.parse(start) + startOfBlock(minutes, index), timezone);

  return (
    <Card>
      <BlockBar minutes={minutes} />
      {blocks.map((block, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row align="start">
            <IconCircle text={index + 1} hue={blockHue(index)} size="sm" />
            <Stack gap="none" justify="center" grow style={styles.texts}>
              <Row gap="sm">
                <Text variant="strong" heading={3} grow>
                  {block.title}
                </Text>
                <Pill label={t('common.minutes', { count: block.minutes })} />
              </Row>
              <Notes html={block.notesHtml} lead={clockTimeOf(index)} />
            </Stack>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { minHeight: sizes.circle.sm },
});
