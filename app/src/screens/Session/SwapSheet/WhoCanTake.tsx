import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import type { Candidate } from '@inhopp/contract/swaps';
import { partition } from 'es-toolkit/array/partition';
import { xor } from 'es-toolkit/array/xor';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  ChoiceRow,
  Divider,
  Notice,
  Pill,
  Row,
  Text,
  TextLink,
} from '@/components/common';
import { Fold } from '@/components/features/schedule/Fold';
import { useDirectory } from '@/hooks/common/useDirectory';
import { sizes } from '@/theme';
import { sortedByName } from '@/utils/lists';
import { wouldBeAsked } from '@/utils/sessionRules';
import { Circumstance } from '../CandidateList';
import type { Choice } from '../usePromise';

interface Props {
  candidates: Candidate[];
  /** Colleagues' sessions at the same time, which they can only trade for mine. */
  sameTime: Session[];
  zone: string;
  chosenIds: string[];
  onChange: (choice: Choice) => void;
}

const initialCount = 5;

/** Those who will be asked. Ticking some asks them alone. */
export function WhoCanTake({
  candidates,
  sameTime,
  zone,
  chosenIds,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const [showsAll, setShowsAll] = useState(false);
  const [showsOthers, setShowsOthers] = useState(false);
  const byName = sortedByName(candidates.map((one) => ({ ...one, name: personName(one.userId) })));
  const atGymFirst = partition(byName, (one) => !!(one.atGymUntil ?? one.atGymFrom)).flat();
  const [asked, unasked] = partition(atGymFirst, wouldBeAsked);

  const choose = (ids: string[], inReturnId?: string): void =>
    onChange({ toUserIds: ids.length > 0 ? ids : undefined, inReturnId });

  function row(id: string, mark: ReactNode, onPress: () => void): ReactElement {
    const checked = chosenIds.includes(id);
    return (
      <ChoiceRow
        key={id}
        role="checkbox"
        leading={<Avatar id={id} name={personName(id)} />}
        title={personName(id)}
        trailing={mark}
        checked={checked}
        disabled={!checked && chosenIds.length >= limits.chosenColleagues}
        onPress={onPress}
      />
    );
  }
  const chosenAndFree = chosenIds.filter((id) => candidates.some(({ userId }) => userId === id));
  const candidateRow = (candidate: Candidate): ReactElement =>
    row(candidate.userId, <Circumstance {...candidate} zone={zone} />, () =>
      choose(xor(chosenAndFree, [candidate.userId])),
    );
  const traderRow = ({ id, coachId }: Session): ReactElement[] =>
    coachId
      ? [
          row(coachId, <Pill label={t('swap.onlyTrade')} />, () =>
            chosenIds.includes(coachId) ? choose([]) : choose([coachId], id),
          ),
        ]
      : [];

  const others = [...unasked.map(candidateRow), ...sameTime.flatMap(traderRow)];
  // A link takes as much room as one more name.
  const shortened = !showsAll && asked.length > initialCount + 1;
  const foldsOthers = asked.length > 0 && others.length > 1;

  return (
    <>
      {asked.length + others.length > 0 && (
        <Card tint="grey" gap="none" compact>
          <Row gap="sm" style={styles.head}>
            <Text variant="strong" grow>
              {t('swap.whom')}
            </Text>
            {chosenIds.length > 0 ? (
              <TextLink label={t('swap.everyone')} onPress={() => choose([])} />
            ) : (
              asked.length > 0 && <Pill hue="blue" icon="check" label={t('swap.everyone')} />
            )}
          </Row>
          {asked.slice(0, shortened ? initialCount : undefined).map(candidateRow)}
          {shortened && (
            <TextLink
              icon="chevron-down"
              label={t('swap.showAll', { count: asked.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
          {foldsOthers && (
            <>
              <Divider />
              <Fold
                label={t('swap.others', { count: others.length })}
                open={showsOthers}
                onChange={setShowsOthers}
              />
            </>
          )}
          {(showsOthers || !foldsOthers) && others}
        </Card>
      )}
      {asked.length + chosenIds.length === 0 && (
        <Notice kind="warning" title={t('swap.nobody')} text={t('swap.nobodyHint')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ head: { minHeight: sizes.touch } });
