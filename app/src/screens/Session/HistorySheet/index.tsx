import type { HistoryEntry, Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, IconCircle, Row, Sheet, Stack, Text } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import { useResource } from '@/store/loader';
import { sessionHistory } from '@/store/swaps';
import { colors, sizes, spacing } from '@/theme';
import { looks, sentenceOf } from './wording';

interface Props {
  session: Session;
  onClose: () => void;
}

/** Who did what to a session, newest first. */
export function HistorySheet({ session, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const now = useNow();
  const { personName } = useDirectory();
  const { summary, zone } = useSessionWords()(session);
  const history = useResource(sessionHistory, session.id);

  const drawEntry = (entry: HistoryEntry, index: number): ReactElement => (
    <Row key={index} role="listitem" align="stretch">
      <Stack gap="none" align="center">
        <IconCircle {...looks[entry.action]} />
        {index > 0 && <View style={styles.line} />}
      </Stack>
      <Stack gap="none" grow style={styles.texts}>
        <Text variant="medium">
          {t(`session.history.${sentenceOf(entry)}`, {
            actor: personName(entry.actorId),
            coach: personName(entry.coachId),
          })}
        </Text>
        {!!entry.previousStart && (
          <Caption tone="default">
            {t('session.history.before', {
              moment: words.momentInText(entry.previousStart, zone, now),
            })}
          </Caption>
        )}
        <Caption>{words.moment(entry.at, zone, now)}</Caption>
      </Stack>
    </Row>
  );

  return (
    <Sheet icon="history" title={t('session.history.title')} subtitle={summary} onClose={onClose}>
      <Loaded query={history} spinner>
        {(entries) => <View role="list">{entries.map(drawEntry).reverse()}</View>}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: sizes.outline, backgroundColor: colors.border },
  texts: { paddingBottom: spacing.md },
});
