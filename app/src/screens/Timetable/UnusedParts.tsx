import { hasDoubts } from '@inhopp/contract/doubts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  Notice,
  Pill,
  SectionTitle,
  TextLink,
  ToggleRow,
} from '@/components/common';
import { Paged } from '@/components/features/review/Paged';
import { dotted } from '@/utils/dotted';
import { columnName } from '@/utils/fileReading';
import type { StepProps } from '@/utils/importSteps';

const shownAtFirst = 3;

/** Every sheet, column and line that gave no session. Those that look as if they should come first. */
export function UnusedParts({ preview, choices, onChoose }: StepProps): ReactElement | null {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { sheets, notes } = preview;
  const nameOf = (sheet: number): string | false | undefined =>
    sheets.length > 1 && sheets[sheet]?.name;

  const parts = [
    ...sheets.flatMap((sheet, at) => {
      const { name, chosen, doubtful, columns } = sheet;
      if (!chosen)
        return {
          title: t('timetable.columns.sheet', { name }),
          detail: t('reading.wholeSheet'),
          doubtful,
        };
      return columns
        .filter(({ role, examples }) => !role && examples.length > 0)
        .map(({ header, index, examples, ...column }) => ({
          title: examples.join(', '),
          detail: dotted(
            nameOf(at),
            header ? t('reading.column', { name: header }) : columnName(sheet, index),
          ),
          doubtful: column.doubtful,
        }));
    }),
    ...notes.map(({ sheet, line, text, doubtful }) => ({
      title: text,
      detail: dotted(nameOf(sheet), t('timetable.line', { line })),
      doubtful,
    })),
  ];
  if (parts.length === 0) return null;
  const urgent = parts.filter(({ doubtful }) => doubtful);
  const inOrder = [...urgent, ...parts.filter(({ doubtful }) => !doubtful)];
  const shown = showsAll ? inOrder : inOrder.slice(0, Math.max(shownAtFirst, urgent.length));
  const showAll = t('reading.showAll', { total: parts.length });

  return (
    <>
      <SectionTitle
        title={t('reading.unused')}
        action={
          shown.length < parts.length && (
            <TextLink label={showAll} onPress={() => setShowsAll(true)} />
          )
        }
      />
      {hasDoubts(preview) && (
        <Notice kind="warning" title={t('reading.doubts')} text={t('reading.doubtsHint')} />
      )}
      <Paged items={shown}>
        {({ doubtful, ...texts }) => (
          <ListRow
            {...texts}
            trailing={doubtful && <Pill hue="yellow" label={t('reading.doubtful')} />}
          />
        )}
      </Paged>
      {hasDoubts(preview) && (
        <ListCard>
          <ToggleRow
            title={t('reading.skipDoubtful')}
            value={!!choices.skipDoubtful}
            onChange={(skipDoubtful) => onChoose({ skipDoubtful })}
          />
        </ListCard>
      )}
    </>
  );
}
