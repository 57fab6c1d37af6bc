import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, Pill, Row, Stack, TextLink } from '@/components/common';
import { SteadyButton } from '@/components/features/frame/SteadyButton';
import { AwayPill } from '@/components/features/schedule/AwayPill';
import { DeclineButton } from '@/components/features/schedule/DeclineButton';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import type { ListedOpening } from '@/hooks/schedule/useSteadyOpenings';
import { useDateWords } from '@/hooks/time/useDateWords';
import { spacing } from '@/theme';
import { capitalised } from '@/utils/dateWords';
import { dotted } from '@/utils/dotted';
import type { OpeningCard } from '@/utils/openingCards';
import { OpeningFrame } from './OpeningFrame';
import { useTakeWeeks } from './useTakeWeeks';
import { WeeksSheet } from './WeeksSheet';

export function SeriesCard({ weeks }: { weeks: OpeningCard<ListedOpening> }): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const [choosing, setChoosing] = useState(false);
  const all = weeks.map(({ session }) => session);
  const open = weeks.filter(({ closed }) => !closed).map(({ session }) => session);
  const first = open[0] ?? weeks[0].session;
  const last = open.at(-1) ?? all.at(-1) ?? first;
  const { concept, hours } = useSessionWords()(first);
  const name = useDirectory().personName(first.coachId);
  const { take, undo, mineCount, undoableIds, refusals } = useTakeWeeks(all, () =>
    setChoosing(false),
  );
  const day = t('openings.weekly', { weekday: words.longWeekday(first.date) });
  const subject = `${concept.name}, ${day} ${hours}`;
  const openIds = open.map(({ id }) => id);
  const count = open.length;

  const answers = count > 0 && (
    <>
      <Row gap="xs" justify="between" wrap style={styles.tight}>
        <Row gap="xs" wrap style={styles.marks}>
          {first.swap ? (
            <Pill hue="orange" label={t('openings.weeksAsked', { name, count })} />
          ) : (
            <Pill hue="red" label={t('openings.weeksVacant', { count })} />
          )}
          {weeks[0].away && <AwayPill />}
        </Row>
        <TextLink
          label={t('openings.chooseWeeks')}
          aria-label={`${t('openings.chooseWeeks')}: ${subject}`}
          onPress={() => setChoosing(true)}
        />
      </Row>
      <Row gap="sm" align="start">
        <Stack grow>
          <DeclineButton compact sessionIds={openIds} subject={subject} />
        </Stack>
        <Stack grow>
          <SteadyButton
            compact
            wide
            subject={[subject, ...openIds].join()}
            label={t('openings.takeAll', { count })}
            aria-label={`${t('openings.takeAll', { count })}: ${subject}`}
            busy={take.busy && !choosing}
            onPress={() => take.run(openIds)}
          />
        </Stack>
      </Row>
    </>
  );

  const footer = (
    <>
      {answers}
      <Notice live kind="warning" text={refusals} />
      {count + mineCount === 0 && <Pill label={t('openings.closed')} />}
      {mineCount > 0 && (
        <Row gap="sm">
          <Stack grow>
            <Pill solid hue="green" label={t('openings.weeksMine', { count: mineCount })} />
          </Stack>
          {undoableIds.length > 0 && (
            <Stack grow>
              <SteadyButton
                compact
                wide
                variant="secondary"
                subject={undoableIds.join()}
                label={t('take.undo')}
                aria-label={`${t('take.undo')}: ${subject}`}
                busy={undo.busy}
                onPress={() => undo.run(undoableIds)}
              />
            </Stack>
          )}
        </Row>
      )}
    </>
  );

  return (
    <>
      <OpeningFrame
        session={first}
        day={capitalised(day)}
        period={words.daySpan({ from: first.date, to: last.date })}
        open={count > 0}
        mine={count === 0 && mineCount > 0}
        footer={footer}
      />
      {choosing && (
        <WeeksSheet
          title={dotted(concept.name, `${day} ${hours}`)}
          weeks={open}
          take={take}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The link is as high as a thumb, which is more than its line needs.
  tight: { marginTop: -spacing.list, marginBottom: -spacing.sm },
  marks: { flexShrink: 1, paddingVertical: spacing.sm },
});
