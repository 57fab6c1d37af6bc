import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Hue } from '@/theme';
import { NoMatches } from './Blank';
import { ChoiceRow } from './ChoiceRow';
import { Divider } from './Divider';
import type { GlyphName } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface Choices<T> {
  options: readonly {
    value: T;
    label: string;
    detail?: string;
    icon?: GlyphName;
    hue?: Hue;
    disabled?: boolean;
  }[];
  value: T | null | undefined;
  onChange: (value: T) => void;
}

interface Props<T> extends Choices<T> {
  visible: boolean;
  title: string;
  icon?: GlyphName;
  hue?: Hue;
  onClose: () => void;
}

const searchableAbove = 10;

export function OptionSheet<T extends string | number | null>({
  options,
  value,
  onChange,
  onClose,
  ...sheet
}: Props<T>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchable = options.length > searchableAbove;
  const sought = query.trim().toLowerCase();
  const matches = options.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(sought),
  );
  // In a long list, the present choice would otherwise be out of sight.
  if (searchable) matches.sort((a, b) => Number(b.value === value) - Number(a.value === value));

  function close(): void {
    setQuery('');
    onClose();
  }

  return (
    <Sheet {...sheet} onClose={close} scroll={false} tall={searchable}>
      {searchable && (
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      )}
      <FlatList
        role="radiogroup"
        aria-label={sheet.title}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoMatches text={t('common.noMatchesHint')} />}
        renderItem={({ item: { value: option, label, ...row } }) => (
          <ChoiceRow
            {...row}
            title={label}
            checked={option === value}
            onPress={() => {
              onChange(option);
              close();
            }}
          />
        )}
      />
    </Sheet>
  );
}
