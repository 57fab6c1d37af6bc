import { columnRoles, type ColumnRole } from '@inhopp/contract/timetableReading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Notice, ToggleRow, type GlyphName } from '@/components/common';
import { MatchRow } from '@/components/features/review/MatchRow';
import type { Hue } from '@/theme';
import { dotted } from '@/utils/dotted';
import { columnName } from '@/utils/fileReading';
import { correctedSheets, lackedByAll, withRole, type RevisingProps } from '@/utils/importSteps';

const looks: Record<ColumnRole, { icon: GlyphName; hue: Hue }> = {
  date: { icon: 'calendar', hue: 'blue' },
  weekday: { icon: 'repeat', hue: 'blue' },
  week: { icon: 'calendar', hue: 'blue' },
  endDate: { icon: 'calendar-close', hue: 'blue' },
  start: { icon: 'clock', hue: 'orange' },
  end: { icon: 'alarm', hue: 'orange' },
  duration: { icon: 'hourglass', hue: 'orange' },
  concept: { icon: 'heart-pulse', hue: 'pink' },
  room: { icon: 'door', hue: 'purple' },
  coach: { icon: 'user', hue: 'green' },
  gym: { icon: 'gym', hue: 'teal' },
};

export function ColumnsStep({ preview, choices, onChoose, onRevise }: RevisingProps): ReactElement {
  const { t } = useTranslation();
  const sheets = correctedSheets(preview, choices);
  const lacking = choices.columns ? [] : lackedByAll(preview);
  const across = sheets.find((sheet) => sheet.chosen && sheet.across)?.across;
  const unplaced = sheets
    .flatMap(({ chosen, columns }) => (chosen ? columns : []))
    .find(({ doubtful }) => doubtful);
  const options = [
    { value: null, label: t('timetable.columns.unused'), icon: 'forbid', hue: 'grey' } as const,
    ...columnRoles.map((value) => ({
      value,
      label: t(`timetable.roles.${value}`),
      ...looks[value],
    })),
  ];

  function include(sheet: number, included: boolean): void {
    const chosen = sheets.map((other, index) => (index === sheet ? included : other.chosen));
    onChoose({ sheets: [...chosen.keys()].filter((index) => chosen[index]) });
  }

  return (
    <>
      {lacking.length > 0 && (
        <Notice
          kind="warning"
          title={lacking.map((code) => t(`timetable.problems.${code}`)).join('. ')}
          text={t('timetable.columns.lacking')}
        />
      )}
      {across && across !== 'rooms' && (
        <Notice title={t(`reading.across.${across}`)} text={t('reading.across.asRows')} />
      )}
      {sheets.some(({ chosen, mayBeRooms }) => chosen && mayBeRooms) && (
        <ListCard>
          <ToggleRow
            {...looks.room}
            title={t('reading.across.rooms')}
            detail={t('reading.across.roomsHint')}
            value={
              choices.roomsAcross ??
              sheets.some((sheet) => sheet.chosen && sheet.across === 'rooms')
            }
            // The columns become others, so what was said of them no longer holds.
            onChange={(roomsAcross) =>
              onRevise({ roomsAcross, columns: undefined, rows: undefined })
            }
          />
        </ListCard>
      )}
      {unplaced && (
        <Notice
          kind="warning"
          title={t('reading.whatIs', { example: unplaced.examples[0] ?? unplaced.header })}
          text={t('reading.whatIsHint')}
        />
      )}
      {sheets.map(({ name, chosen, columns, ...layout }, sheet) => (
        <ListCard key={sheet}>
          {sheets.length > 1 && (
            <ToggleRow
              icon="spreadsheet"
              hue={chosen ? 'green' : 'grey'}
              title={t('timetable.columns.sheet', { name })}
              value={chosen}
              onChange={(included) => include(sheet, included)}
            />
          )}
          {chosen &&
            columns.map(({ index, header, examples, role }) => (
              <MatchRow
                key={index}
                name={header || columnName({ ...layout, columns }, index)}
                detail={dotted(...examples) || t('timetable.columns.empty')}
                options={options}
                value={role}
                onChange={(picked) => onChoose(withRole(choices, { sheet, index, role: picked }))}
              />
            ))}
        </ListCard>
      ))}
    </>
  );
}
