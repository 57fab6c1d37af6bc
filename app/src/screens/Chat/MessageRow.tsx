import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Row, Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { continuesRun, isPosted, type ChatLine } from '@/store/chat/rules';
import { hues, sizes, spacing } from '@/theme';
import { capitalised } from '@/utils/dateWords';
import { dayIn, sameYear } from '@/utils/days';
import { Bubble } from './Bubble';
import { OutgoingBubble } from './Bubble/OutgoingBubble';
import { SwapMessage } from './SwapMessage';

export interface Opened {
  id: string;
  view: 'image' | 'options';
}

interface Props {
  line: ChatLine;
  previous: ChatLine | undefined;
  isFirstUnread: boolean;
  onOpen: (opened: Opened) => void;
}

function DayHeading({ day }: { day: string }): ReactElement {
  const words = useDateWords();
  const today = useToday();
  const date = sameYear(day, today) ? capitalised(words.longDay(day)) : words.fullDate(day);

  return (
    <Caption heading={2} align="center" style={styles.apart}>
      {words.nearDay(day, today) ?? date}
    </Caption>
  );
}

function UnreadLine(): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="sm" style={styles.apart}>
      <View style={styles.rule} />
      <Text variant="badge" tone="blue" heading={2}>
        {t('chat.newMessages')}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

export const MessageRow = memo(function MessageRow({
  line,
  previous,
  isFirstUnread,
  onOpen,
}: Props): ReactElement {
  const { homeZone } = useDirectory();
  const day = dayIn(line.createdAt, homeZone);
  const startsDay = !previous || dayIn(previous.createdAt, homeZone) !== day;
  const isCard = isPosted(line) && !!line.swap;
  const startsRun = startsDay || isFirstUnread || isCard || !continuesRun(line, previous);
  const onOptions = (): void => onOpen({ id: line.id, view: 'options' });

  function content(): ReactElement {
    if (!isPosted(line)) return <OutgoingBubble message={line} />;
    if (line.swap) return <SwapMessage message={line} swap={line.swap} onOptions={onOptions} />;
    return (
      <Bubble
        message={line}
        startsRun={startsRun}
        onOptions={onOptions}
        onOpenImage={() => onOpen({ id: line.id, view: 'image' })}
      />
    );
  }

  return (
    <View>
      {startsDay && <DayHeading day={day} />}
      {isFirstUnread && <UnreadLine />}
      <View style={startsRun ? styles.apart : styles.close}>{content()}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  apart: { paddingTop: spacing.list },
  close: { paddingTop: spacing.xs },
  rule: { flex: 1, height: sizes.hairline, backgroundColor: hues.blue.bright },
});
