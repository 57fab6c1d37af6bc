import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Avatar,
  Caption,
  ChoiceRow,
  IconCircle,
  Pill,
  SearchField,
  Stack,
  TextLink,
} from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import type { AvailabilityQuery } from '@/hooks/planning/useAvailability';
import type { Hue } from '@/theme';
import { bestFirst, type CoachFit, type Verdict, verdictOn } from '@/utils/coachFit';
import { type Subject, useFitWords } from './useFitWords';

interface Props {
  subject: Subject;
  availability: AvailabilityQuery;
  value: string | null;
  onChange: (coachId: string | null) => void;
  /** Offers "No coach" too. */
  optional?: boolean;
  noneLabel?: string;
  /** Starts with the best few. */
  folded?: boolean;
  /** Someone who is no choice, such as the coach who is being replaced. */
  except?: string | null;
}

const few = 6;
const shownPerStep = 30;

const verdictHues: Record<Verdict, Hue> = {
  free: 'green',
  tight: 'yellow',
  away: 'orange',
  usuallyBusy: 'orange',
  takenOff: 'orange',
  unqualified: 'grey',
  busy: 'grey',
};

/** A gym's coaches, the best fit first, each with the reason. Any of them can be chosen. */
export function CoachPicker({
  subject,
  availability,
  value,
  onChange,
  optional,
  noneLabel,
  folded,
  except,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const words = useFitWords(subject);
  const [search, setSearch] = useState('');
  const [most, setMost] = useState(folded ? few : shownPerStep);

  const coaches = bestFirst(
    (availability.data?.coaches ?? [])
      .filter(({ userId }) => userId !== except)
      .map((fit) => ({ ...fit, name: personName(fit.userId) })),
  );
  const searchable = coaches.length > few;
  const sought = searchable ? search.trim().toLowerCase() : '';
  const matches = coaches.filter(({ name }) => name.toLowerCase().includes(sought));
  const shown = matches.filter(({ userId }, place) => place < most || userId === value);

  function choose(coachId: string): void {
    // Warnings wait for the room that the keyboard takes.
    Keyboard.dismiss();
    onChange(coachId);
  }

  const reason = (fit: CoachFit): ReactElement | undefined =>
    availability.current && (
      <Pill
        hue={verdictHues[verdictOn(fit)]}
        label={words.briefly(fit, availability.current.count)}
      />
    );

  return (
    <Loaded query={availability} cards={2}>
      {() => (
        <Stack gap="xs">
          {searchable && (
            <SearchField label={t('coachFit.search')} value={search} onChangeText={setSearch} />
          )}
          <Stack gap="none" role="radiogroup" aria-label={t('sessionForm.coach')}>
            {optional && !sought && (
              <ChoiceRow
                title={noneLabel ?? t('session.noCoach')}
                leading={<IconCircle icon="user" hue="grey" size="sm" />}
                checked={value === null}
                onPress={() => onChange(null)}
              />
            )}
            {shown.map((fit) => (
              <ChoiceRow
                key={fit.userId}
                title={fit.name}
                leading={<Avatar id={fit.userId} name={fit.name} />}
                trailing={reason(fit)}
                checked={fit.userId === value}
                onPress={() => choose(fit.userId)}
              />
            ))}
          </Stack>
          {matches.length === 0 && (
            <Caption>{t(sought ? 'common.noMatches' : 'coachFit.nobodyElse')}</Caption>
          )}
          {shown.length < matches.length && (
            <TextLink
              icon="chevron-down"
              label={t('coachFit.showMore')}
              onPress={() => setMost(most + shownPerStep)}
            />
          )}
        </Stack>
      )}
    </Loaded>
  );
}
