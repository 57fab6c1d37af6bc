import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Sheet, Stack } from '@/components/common';

const tools = [
  { screen: 'CopyWeek', icon: 'copy', hue: 'purple' },
  { screen: 'ImportTimetable', icon: 'spreadsheet', hue: 'green' },
  { screen: 'UndoTimetable', icon: 'undo', hue: 'yellow' },
  { screen: 'ExportTimetable', icon: 'download', hue: 'teal' },
  { screen: 'CloseDays', icon: 'calendar-close', hue: 'orange' },
] as const;

interface Props {
  gymId: string;
  /** Given when the week has something to print. */
  onPrint?: () => Promise<unknown>;
}

/** The admin's ways to work on many sessions at once. */
export const PlanningMenu = memo(function PlanningMenu({ gymId, onPrint }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);

  function go(screen: (typeof tools)[number]['screen']): void {
    setOpen(false);
    if (screen === 'UndoTimetable') navigation.navigate(screen);
    else navigation.navigate(screen, { gymId });
  }

  return (
    <>
      <IconButton icon="menu" label={t('planning.tools.title')} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        icon="planning-fill"
        hue="teal"
        title={t('planning.tools.title')}
        onClose={() => setOpen(false)}
      >
        <Stack gap="xs">
          {tools.map(({ screen, ...look }) => (
            <ListRow
              {...look}
              key={screen}
              title={t(`titles.${screen}`)}
              detail={t(`planning.tools.${screen}`)}
              onPress={() => go(screen)}
            />
          ))}
          {onPrint && (
            <ListRow
              icon="print"
              hue="blue"
              title={t('planning.print')}
              detail={t('planning.printHint')}
              // iOS cannot open its print dialog over a sheet that is closing.
              onPress={() => void onPrint().then(() => setOpen(false))}
            />
          )}
        </Stack>
      </Sheet>
    </>
  );
});
