import { suggestLook } from '@inhopp/contract/conceptLooks';
import { limits } from '@inhopp/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, IconButton, Stack, TextField } from '@/components/common';

export interface FirstConcepts {
  chosen: string[];
  /** A name of one's own that is typed but not yet added. */
  typed: string;
}

interface Props {
  value: FirstConcepts;
  onChange: (value: FirstConcepts) => void;
}

/** What is typed counts too, so that forgetting to press Add loses nothing. */
export const namesOf = ({ chosen, typed }: FirstConcepts): string[] =>
  [...new Set([...chosen, typed.trim()])].filter(Boolean);

/** A new chain's concepts: the usual ones to tick, and a field for its own. */
export function ConceptStarter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const names = new Set([...t('setup.usualConcepts').split(', '), ...value.chosen]);
  const add = (): void => onChange({ chosen: namesOf(value), typed: '' });

  return (
    <Stack gap="sm">
      <ChipRow
        multiple
        wrap
        label={t('gyms.concepts')}
        options={[...names].map((name) => ({
          value: name,
          label: name,
          icon: suggestLook(name, 0).icon,
        }))}
        value={value.chosen}
        onChange={(chosen) => onChange({ ...value, chosen })}
      />
      <TextField
        label={t('setup.ownConcept')}
        value={value.typed}
        onChangeText={(typed) => onChange({ ...value, typed })}
        maxLength={limits.conceptName}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={add}
        trailing={
          <IconButton
            plain
            hue="blue"
            icon="add"
            label={t('gyms.addConcept')}
            disabled={!value.typed.trim()}
            onPress={add}
          />
        }
      />
    </Stack>
  );
}
