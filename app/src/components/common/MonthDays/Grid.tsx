import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';
import { colors, spacing } from '@/theme';

type DrawDay = (day: string) => ReactNode;

// The library draws a day again only when its own props change. A context reaches it anyway.
const DayDrawer = createContext<DrawDay>(() => null);

function Day({ date }: { date?: DateData }): ReactNode {
  return date && use(DayDrawer)(date.dateString);
}

const Weeks = memo(Calendar);
const NoHeader = (): null => null;
const theme = { calendarBackground: colors.surface, weekVerticalMargin: spacing.none };
const unpadded = { paddingLeft: spacing.none, paddingRight: spacing.none };

export function Grid({ month, drawDay }: { month: string; drawDay: DrawDay }): ReactElement {
  return (
    <DayDrawer value={drawDay}>
      <Weeks
        // Turning the same calendar would announce the month in English.
        key={month}
        current={month}
        firstDay={1}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={Day}
        theme={theme}
        style={unpadded}
      />
    </DayDrawer>
  );
}
