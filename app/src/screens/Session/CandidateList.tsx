import type { Candidate } from '@inhopp/contract/swaps';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Pill, Row, Stack, Text, TextLink } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { timeIn } from '@/utils/days';

type Listed = Pick<Candidate, 'userId'> & Partial<Candidate>;

interface Props {
  candidates: Listed[];
  /** The time zone of the session's gym. */
  zone: string;
}

const initialCount = 4;

export function Circumstance({
  away,
  usuallyBusy,
  atGymUntil,
  atGymFrom,
  zone,
}: Listed & { zone: string }): ReactElement | null {
  const { t } = useTranslation();
  if (away) return <Pill hue="yellow" icon="sun" label={t('swap.away')} />;
  if (usuallyBusy) return <Pill label={t('swap.usuallyBusy')} />;
  const instant = atGymUntil ?? atGymFrom;
  if (!instant) return null;
  const label = t(atGymUntil ? 'swap.atGymUntil' : 'swap.atGymFrom', {
    time: timeIn(instant, zone),
  });
  return <Pill hue="green" label={label} />;
}

/** Coaches who could take a session, marked where they are away or at the gym anyway. */
export function CandidateList({ candidates, zone }: Props): ReactElement {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const [unfolded, setUnfolded] = useState(false);
  // The link takes as much room as one more name.
  const folded = !unfolded && candidates.length > initialCount + 1;

  return (
    <Stack gap="sm">
      {(folded ? candidates.slice(0, initialCount) : candidates).map((candidate) => (
        <Row key={candidate.userId}>
          <Avatar id={candidate.userId} name={personName(candidate.userId)} />
          <Row gap="xs" justify="between" wrap grow>
            <Text>{personName(candidate.userId)}</Text>
            <Circumstance {...candidate} zone={zone} />
          </Row>
        </Row>
      ))}
      {folded && (
        <TextLink
          icon="chevron-down"
          label={t('swap.showAll', { count: candidates.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Stack>
  );
}
