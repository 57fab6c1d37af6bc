import type { Decision } from '@inhopp/contract/timetableReview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Stack, Text } from '@/components/common';

interface Props {
  title: string;
  /** Only a row that was matched by likeness can be another class. */
  canAdd: boolean;
  value: Decision | undefined;
  onChange: (decision: Decision) => void;
}

const decisions = ['apply', 'skip', 'add'] as const;

/** What to do where a row differs from the schedule. */
export function ChangeChoice({ title, canAdd, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="heading" heading={3}>
        {title}
      </Text>
      <Stack gap="none" role="radiogroup" aria-label={title}>
        {decisions
          .filter((decision) => decision !== 'add' || canAdd)
          .map((decision) => (
            <ChoiceRow
              key={decision}
              title={t(`terms.decisions.${decision}`)}
              detail={t(`terms.decisions.${decision}Hint`)}
              checked={decision === (value === 'add' && !canAdd ? 'skip' : value)}
              onPress={() => onChange(decision)}
            />
          ))}
      </Stack>
    </Stack>
  );
}
