import { useState, type ReactElement } from 'react';
import type { Hue } from '@/theme';
import { Chip } from './Chip';
import type { GlyphName } from './Icon';
import { OptionSheet, type Choices } from './OptionSheet';

interface Props<T> extends Choices<T> {
  /** What is being chosen, such as "Gym". It titles the sheet. */
  label: string;
  /** The choice that filters nothing, such as "All gyms". Its value is null. */
  allLabel: string;
  /** Where room is short, the pill shows `label` until something is chosen. */
  brief?: boolean;
  /** The sheet's. */
  icon?: GlyphName;
  hue?: Hue;
}

/** Shows what a list is narrowed to, and opens the other choices. */
export function FilterPill<T extends string | number>({
  label,
  allLabel,
  brief,
  options,
  value = null,
  ...sheet
}: Props<T | null>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Chip
        dropdown
        selected={chosen !== undefined}
        label={chosen ?? (brief ? label : allLabel)}
        aria-label={`${label}: ${chosen ?? allLabel}`}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        {...sheet}
        visible={open}
        title={label}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
